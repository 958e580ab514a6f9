import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TouchableCard } from '../ui/TouchableCard';

interface SwipeToDeleteProps {
  /** A list recycles its rows, so the row closes when this changes. */
  itemId: string;
  isEnabled: boolean;
  onDelete: () => void;
  /** `isSwiped` is true from the start of a swipe until the row has closed again. */
  children: (isSwiped: boolean) => ReactNode;
}

/**
 * The only user of gesture-handler's `Swipeable`, whose successor needs Reanimated. The button is
 * hidden from screen readers, so `children` must offer a delete action of its own.
 */
export function SwipeToDelete({
  itemId,
  isEnabled,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const swipeable = useRef<Swipeable>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  useLayoutEffect(() => {
    const row = swipeable.current;
    return () => {
      row?.reset();
      setIsSwiped(false);
    };
  }, [itemId]);

  function pressDelete(): void {
    swipeable.current?.close();
    onDelete();
  }

  function renderButton(progress: Animated.AnimatedInterpolation<number>): ReactElement {
    return (
      <Animated.View aria-hidden style={[styles.action, { opacity: progress }]}>
        <TouchableCard
          testID="swipe-delete"
          tone="danger"
          onPress={pressDelete}
          style={styles.button}
        >
          <Icon name="trash-outline" color="onFill" />
          <AppText variant="strong" color="onFill">
            {t('common.delete')}
          </AppText>
        </TouchableCard>
      </Animated.View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={isEnabled}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={isEnabled ? renderButton : undefined}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { paddingLeft: spacing.sm },
  button: {
    flex: 1,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
