import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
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
      <View style={styles.backdrop}>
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
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: spacing.xl, backgroundColor: colors.backdrop },
  dialog: { padding: spacing.screen, borderRadius: radii.sheet },
});
