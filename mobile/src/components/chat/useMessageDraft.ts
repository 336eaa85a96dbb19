import { useState } from 'react';

interface MessageDraft {
  text: string;
  setText: (text: string) => void;
  /** Keeps what was typed after sentText. A draft that was edited in any other way stays whole. */
  removeSentText: (sentText: string) => void;
  /** Puts a message that failed back, before what was typed since. */
  restoreText: (failedText: string) => void;
}

/** A composer's text. The shopper can keep typing while a message is being sent. */
export function useMessageDraft(): MessageDraft {
  const [text, setText] = useState('');

  return {
    text,
    setText,
    removeSentText: (sentText) =>
      setText((currentText) => {
        const trimmedText = currentText.trimStart();
        return trimmedText.startsWith(sentText)
          ? trimmedText.slice(sentText.length).trimStart()
          : currentText;
      }),
    restoreText: (failedText) =>
      setText((currentText) => (currentText === '' ? failedText : `${failedText} ${currentText}`)),
  };
}
