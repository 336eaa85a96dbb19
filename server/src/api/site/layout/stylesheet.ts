import { FONT_FACES_CSS } from './fonts.js';
import { Html } from './html.js';

// The colours, sizes and radii are those of LOOK.md.
export const STYLE_ELEMENT = new Html(`<style>${FONT_FACES_CSS}
:root { --primary: #14604B; --tint: #E4F1EA; --accent: #B8392B; --muted: #59665F; --border: #E7E2D6; }
* { box-sizing: border-box; margin: 0; }
body { display: flex; flex-direction: column; gap: 16px; max-width: 720px; min-height: 100vh; margin: auto; padding: 16px 20px;
  background: #FAF7F0; color: #17201C; font: 15px/1.6 'IBM Plex Sans Arabic', system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2, .brand, .price { font-family: 'Space Grotesk', 'IBM Plex Sans Arabic', system-ui, sans-serif; font-weight: 700; }
h1 { font-size: 24px; line-height: 1.35; }
h2 { font-size: 18px; }
a { color: var(--primary); }
ul { padding-inline-start: 20px; }
li + li { margin-top: 6px; }
img { display: block; width: 100%; aspect-ratio: 1; object-fit: cover; }
main, form, .stack, .card { display: flex; flex-direction: column; gap: 12px; }
main { flex: 1; }
header, .row { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
header a, footer a { display: flex; align-items: center; gap: 12px; min-height: 44px; text-decoration: none; }
header a { font-weight: 700; }
footer nav { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 20px; }
footer a, .muted, dt { color: var(--muted); }
dl { display: grid; grid-template-columns: fit-content(40%) 1fr; gap: 8px 20px; }
dd, label { font-weight: 700; }
input { width: 100%; min-height: 52px; padding: 0 14px; border: 1px solid var(--muted); border-radius: 14px; font: inherit; font-size: 16px; }
.brand, .price { font-size: 24px; }
.price { white-space: nowrap; }
.price s { color: var(--muted); font-size: 15px; }
.card { padding: 20px; border-radius: 16px; background: #FFF; box-shadow: 0 4px 16px #17201C14; }
.card h2:not(:first-child) { margin-top: 8px; }
.hero { gap: 16px; padding: 28px 20px; background: var(--primary); color: #FFF; }
.hero h1 { font-size: 30px; }
.photo { max-height: 45vh; border-radius: 12px; object-fit: contain; }
.logo { width: 56px; border-radius: 14px; }
.buttons { display: flex; flex-wrap: wrap; gap: 12px; }
.button { display: flex; align-items: center; justify-content: center; min-height: 52px; padding: 0 16px; border: 0; border-radius: 14px;
  background: var(--primary); color: #FFF; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
.buttons .button { flex: 1 1 200px; }
.button:active { opacity: 0.85; }
.secondary { background: var(--tint); color: var(--primary); }
.destructive { background: var(--accent); }
.error { padding: 10px 12px; border-radius: 12px; background: #FBE9E4; color: var(--accent); font-weight: 700; }
.chips { display: flex; flex-wrap: wrap; gap: 8px; }
.chips > * { padding: 6px 14px; border: 1px solid var(--border); border-radius: 99px; }
.products { display: grid; grid-template-columns: repeat(2, 1fr); gap: 12px; }
.products a { gap: 4px; padding: 10px; color: inherit; text-decoration: none; }
.products img { margin-bottom: 4px; border-radius: 12px; }
.products .price { margin-top: auto; font-size: 18px; }
@media (min-width: 600px) { .products { grid-template-columns: repeat(3, 1fr); } }
</style>`);
