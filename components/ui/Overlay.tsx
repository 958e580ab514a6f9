import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useServices } from '../../src/hooks/useServices';
import { radius } from '../../src/theme';

interface OverlayProps {
  onDismiss: () => void;
  /** Android's back button always dismisses. */
  isDismissedByBackdrop: boolean;
  /** Positions the content in the window. */
  style: ViewStyle;
  children: ReactNode;
}

/**
 * The base of dialogs and sheets. It is open while mounted. Its children render at the root of the
 * app, where the navigation context is not available.
 */
export function Overlay({
  onDismiss,
  isDismissedByBackdrop,
  style,
  children,
}: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { interaction } = useServices().stores;
  useEffect(() => {
    interaction.setState(({ overlayCount }) => ({ overlayCount: overlayCount + 1 }));
    return () => interaction.setState(({ overlayCount }) => ({ overlayCount: overlayCount - 1 }));
  }, [interaction]);

  return (
    <Portal>
      <Modal
        visible
        dismissable={isDismissedByBackdrop}
        dismissableBackButton
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.close')}
        style={style}
        contentContainerStyle={{ borderRadius: radius.dialog }}
      >
        {children}
      </Modal>
    </Portal>
  );
}
