import { createHash } from 'node:crypto';
import { renderSvg } from './render-svg.js';

/** The classifier is trained on the seeds below this. Tests and evaluations use the others. */
export const TRAINING_SEED_COUNT = 24;

const WIDTH = 480;
const PHOTO_HEIGHT = 640;
const SCREEN_HEIGHT = 1024;
const PHOTO_SIZES = [
  { width: 480, height: 640 },
  { width: 640, height: 480 },
  { width: 300, height: 640 },
  { width: 640, height: 340 },
  { width: 480, height: 480 },
];
const FULL_SIZE = 'width="100%" height="100%"';
const SENTENCES = [
  'The tenant shall pay the rent on the first day of each month, and keep every receipt for two years after the end of this agreement. Call me when you arrive at 18:30.',
  'يدفع المستأجر بدل الإيجار في اليوم الأول من كل شهر ويحتفظ بكل إيصال لمدة سنتين بعد انتهاء هذا العقد واتصل بي عندما تصل إلى البيت مساء الخميس',
];

/** Hashes options with seed, so that choices from different lists are independent. */
function selectOption<Option>(options: Option[], seed: number): Option {
  const hash = createHash('sha256')
    .update(JSON.stringify([options, seed]))
    .digest();
  return options[hash.readUInt32BE() % options.length] as Option;
}

function drawFill(colour: string): string {
  return `<rect ${FULL_SIZE} fill="${colour}"/>`;
}

/** frequency is in cycles per pixel: near 1 it is sensor noise, and near 0 uneven light. */
function drawNoise(seed: number, opacity: number, frequency = 0.7): string {
  return `<filter id="noise${frequency}" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" seed="${seed}"/>
      <feColorMatrix values="4 0 0 0 -1.5  0 4 0 0 -1.5  0 0 4 0 -1.5  0 0 0 0 1"/>
      <feColorMatrix type="saturate" values="${selectOption([1, 1, 0, 0.3], seed)}"/>
    </filter><rect ${FULL_SIZE} filter="url(#noise${frequency})" opacity="${opacity}"/>`;
}

function drawBlurredEllipse(seed: number, colour: string, radius: number): string {
  return `<filter id="blur" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="${18 + 8 * (seed % 5)}"/></filter>
    <ellipse cx="${(seed * 137 + 90) % WIDTH}" cy="${(seed * 211 + 300) % PHOTO_HEIGHT}" rx="${radius}"
      ry="${radius * 1.4}" fill="${colour}" filter="url(#blur)"/>`;
}

function createLine(seed: number, lineIndex: number, characterCount: number): string {
  const words = selectOption(SENTENCES, seed).split(' ');
  const startIndex = (seed + lineIndex * 7) % words.length;
  return [...words.slice(startIndex), ...words].join(' ').slice(0, characterCount);
}

function drawText(seed: number, colour: string): string {
  const fontSize = selectOption([10, 12, 14, 18, 24, 34], seed);
  const lines = Array.from(
    { length: Math.floor(selectOption([360, 360, 120, 360, 240, 360, 70], seed) / fontSize) },
    (_value, index) => {
      const isParagraphEnd = (index + seed) % 6 === 5;
      const text = createLine(seed, index, (isParagraphEnd ? 300 : 740) / fontSize);
      return `<text x="36" y="${60 + index * fontSize * 1.5}">${text}</text>`;
    },
  );
  const fontFamily = selectOption(['serif', 'sans-serif', 'monospace'], seed);
  return `<g font-family="${fontFamily}" font-size="${fontSize}" fill="${colour}">${lines.join('')}</g>`;
}

function drawPhotographedPage(seed: number): string {
  const transform = `rotate(${selectOption([4, -7, 12, -2], seed)} 240 320) translate(24 32) scale(0.9)`;
  return `${drawFill(selectOption(['#7a5636', '#2e3033', '#b9b4aa'], seed))}
    <g transform="${transform}">${drawFill('#ddd8cc')}${drawText(seed, '#333')}</g>
    ${drawNoise(seed, 0.12, 0.002)}${drawNoise(seed, 0.04)}`;
}

function drawChat(seed: number): string {
  const [background, incoming, outgoing, ink] =
    seed % 3 === 2 ? ['#0b141a', '#202c33', '#005c4b', '#eee'] : ['#ece5dd', '#fff', '#d3f5bd', '#111'];
  const lineCount = selectOption([1, 3, 1, 2, 6], seed);
  const height = 28 + lineCount * 26;
  const bubbles = Array.from(
    { length: Math.floor((800 - (seed % 7) * 60) / (height + 14)) },
    (_value, index) => {
      const characterCount = 10 + ((seed * 5 + index * 11) % 24);
      const width = 30 + characterCount * 10;
      const isOutgoing = (seed + index * index) % 3 === 1;
      const lines = Array.from(
        { length: lineCount },
        (_line, lineIndex) =>
          `<text x="14" y="${33 + lineIndex * 26}">${createLine(seed, index + lineIndex, characterCount)}</text>`,
      );
      return `<g fill="${ink}" transform="translate(${isOutgoing ? WIDTH - 16 - width : 16} ${120 + index * (height + 14)})">
      <rect width="${width}" height="${height}" rx="14" fill="${isOutgoing ? outgoing : incoming}"/>${lines.join('')}</g>`;
    },
  );
  return `${drawFill(background)}<rect width="100%" height="100" fill="#075e54"/>
    <circle cx="60" cy="60" r="24" fill="#ccc"/><rect x="16" y="950" width="448" height="54" rx="27" fill="${incoming}"/>
    <g font-family="sans-serif" font-size="18"><text x="100" y="66" fill="#fff">Rana</text>${bubbles.join('')}</g>`;
}

const DRAWINGS = {
  blank: (seed) =>
    drawFill(
      selectOption(['#000', '#000', '#111', '#fff', '#888', '#1c4fa0', '#c22', '#e8dcc0', '#284'], seed),
    ),
  dark: (seed) => drawFill('#030304') + drawBlurredEllipse(seed, '#1d1812', 150) + drawNoise(seed, 0.06),
  overexposed: (seed) => drawFill('#eeeadf') + drawNoise(seed, 0.03) + drawBlurredEllipse(seed, '#fff', 280),
  noise: (seed) =>
    drawFill('#777') +
    drawNoise(seed, selectOption([1, 1, 0.5], seed), selectOption([0.9, 0.45, 0.3, 0.17], seed)),
  'covered lens': (seed) =>
    drawFill(selectOption(['#2a0503', '#d9d4c8', '#5c1208'], seed)) +
    drawBlurredEllipse(seed, selectOption(['#c8321a', '#b9775a', '#e2694a', '#6b3a28'], seed), 300) +
    drawNoise(seed, 0.05),
  wall: (seed) =>
    drawFill(selectOption(['#d8d0c0', '#8fb4dc', '#9a9a96', '#b08d66'], seed)) +
    drawNoise(seed, 0.15, 0.003) +
    drawNoise(seed, 0.06),
  document: (seed) =>
    seed % 4 === 3 ? drawFill('#121212') + drawText(seed, '#eee') : drawFill('#fff') + drawText(seed, '#111'),
  'photographed page': drawPhotographedPage,
  chat: drawChat,
} satisfies Record<string, (seed: number) => string>;

type NonProductKind = keyof typeof DRAWINGS;
export const NON_PRODUCT_KINDS = Object.keys(DRAWINGS) as NonProductKind[];

/** Draws an image that shows no product. seed, a non-negative integer, varies its colours, layout and language. */
export function drawNonProductImage(kind: NonProductKind, seed: number): Promise<Buffer> {
  const canvas = { width: WIDTH, height: kind === 'chat' ? SCREEN_HEIGHT : PHOTO_HEIGHT };
  const { width, height } = kind === 'chat' ? canvas : selectOption(PHOTO_SIZES, seed);
  return renderSvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 ${canvas.width} ${canvas.height}" preserveAspectRatio="xMinYMin slice">${DRAWINGS[kind](seed)}</svg>`,
  );
}
