import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TicketReply } from 'wislet-client/types';
import { ChatBubble } from '../../components/chat/ChatBubble';
import { EnlargeablePhoto } from '../../components/photos/EnlargeablePhoto';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { radii } from '../../theme/tokens';

export function TicketMessage({ from, text, photos, at }: Omit<TicketReply, 'id'>): ReactElement {
  const { t } = useTranslation();
  const { joinFacts } = useFormatters();
  const { formatDayAndTime } = useDateFormatters();

  return (
    <ChatBubble
      isOwn={from === 'shopper'}
      text={text}
      caption={joinFacts([from === 'operator' ? t('support.team') : '', formatDayAndTime(at)])}
    >
      {photos.map((url) => (
        <EnlargeablePhoto key={url} url={url} albumUrls={photos} size="medium" style={styles.photo} />
      ))}
    </ChatBubble>
  );
}

const styles = StyleSheet.create({
  photo: { width: 200, height: 150, borderRadius: radii.image },
});
