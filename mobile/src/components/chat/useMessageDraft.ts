import { useDraftText, type DraftText } from '../forms/useDraftText';

interface MessageDraft extends DraftText {
  /** Keeps what was typed after sentText. A draft that was edited in any other way stays whole. */
  removeSentText: (sentText: string) => void;
  /** Puts a message that failed back, before what was typed since. */
  restoreText: (failedText: string) => void;
}

/** A composer's text. The shopper can keep typing while a message is being sent. */
export function useMessageDraft(): MessageDraft {
  const draft = useDraftText();
  const { getText, setText } = draft;

  function removeSentText(sentText: string): void {
    const text = getText().trimStart();
    if (text.startsWith(sentText)) {
      setText(text.slice(sentText.length).trimStart());
    }
  }

  function restoreText(failedText: string): void {
    setText(getText() === '' ? failedText : `${failedText} ${getText()}`);
  }

  return { ...draft, removeSentText, restoreText };
}
