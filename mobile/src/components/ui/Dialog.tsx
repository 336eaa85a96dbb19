import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card, Column } from './layout';

export interface DialogContent {
  title: string;
  message: string;
  actions: { label: string; onPress: () => void; isDestructive: boolean }[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

export function Dialog({ dialog, onClose }: { dialog: DialogContent; onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.content}
      >
        <Card gap="lg" role="alertdialog" aria-modal style={styles.dialog}>
          <Column gap="sm">
            <AppText variant="heading" role="heading">
              {dialog.title}
            </AppText>
            <AppText color="textMuted">{dialog.message}</AppText>
          </Column>
          <Column gap="sm">
            {dialog.actions.map(({ label, onPress, isDestructive }) => (
              <Button
                key={label}
                label={label}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ))}
            <Button variant="secondary" label={dialog.dismissLabel ?? t('common.cancel')} onPress={onClose} />
          </Column>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: { padding: spacing.screen, borderRadius: radii.sheet },
});
