import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, StyleSheet, TextInput, View } from 'react-native';
import { App } from '../src/App';
import { i18n, parseLocale } from '../src/i18n/i18n';
import { getDirection, type Direction } from '../src/i18n/useLocale';
import type { Services } from '../src/services/Services';
import { simulateFontScale } from './simulateFontScale';

const MIRRORED_ALIGNMENTS: Record<string, string> = { left: 'right', right: 'left' };

/** Mirrors `textAlign` in text under RTL, as React Native does and react-native-web does not. */
function createMirroringCss(): string {
  return Array.from(document.styleSheets)
    .flatMap((sheet) => Array.from(sheet.cssRules))
    .filter((rule) => rule instanceof CSSStyleRule)
    .filter((rule) => rule.style.length === 1 && rule.style.textAlign in MIRRORED_ALIGNMENTS)
    .map(
      (rule) =>
        `html[dir='rtl'] ${rule.selectorText} { text-align: ${MIRRORED_ALIGNMENTS[rule.style.textAlign] ?? ''}; }`,
    )
    .join('\n');
}

/** Adds the native behaviour that react-native-web lacks. */
export function installBrowserShims(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });
  simulateFontScale(Number(localStorage.getItem('preview:fontScale') ?? 1));
  const style = document.createElement('style');
  style.textContent = [
    'input, textarea, select { outline: none; }',
    'textarea { field-sizing: content; }',
    '* { scrollbar-width: none; }',
    createMirroringCss(),
  ].join('\n');
  document.head.append(style);
}

/** Stands in for I18nManager: the browser takes its direction from the `dir` attribute. */
export function BrowserPreview({ services }: { services: Services }): ReactElement {
  const [direction, setDirection] = useState<Direction>('ltr');

  useEffect(() => {
    function applyLanguage(language: string): void {
      document.documentElement.dir = getDirection(parseLocale(language));
      setDirection(getDirection(parseLocale(language)));
    }
    i18n.on('languageChanged', applyLanguage);
    return () => i18n.off('languageChanged', applyLanguage);
  }, []);

  return (
    <View {...{ dir: direction }} style={styles.root}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
