import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moveTile, toggleTile, type TileId } from '../../src/core/settings/tiles';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme';
import { FitText } from '../ui/FitText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { TILE_ICONS } from './tileIcons';

export function TileRow({ tileId }: { tileId: TileId }): ReactElement {
  const { t } = useTranslation();
  const { settings } = useServices();
  const visibleTiles = useAppStore('settings', (state) => state.visibleTiles);
  const index = visibleTiles.indexOf(tileId);
  const isVisible = index >= 0;
  const name = t(`common.tile.${tileId}`);
  const color = isVisible ? 'accent' : 'muted';

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isVisible}
        aria-label={name}
        onPress={() => settings.update({ visibleTiles: toggleTile(visibleTiles, tileId) })}
        style={styles.toggle}
      >
        <Icon name={isVisible ? 'checkbox' : 'square-outline'} color={color} />
        <Icon name={TILE_ICONS[tileId]} size={18} color={color} />
        <FitText
          font="text"
          text={name}
          color={isVisible ? 'text' : 'muted'}
          maxFontSize={16}
          style={styles.name}
        />
      </Touchable>
      {isVisible && (
        <>
          <IconButton
            icon="chevron-up"
            iconSize={20}
            label={t('settings.tiles.moveUp', { name })}
            disabled={index === 0}
            onPress={() => settings.update({ visibleTiles: moveTile(visibleTiles, tileId, -1) })}
          />
          <IconButton
            icon="chevron-down"
            iconSize={20}
            label={t('settings.tiles.moveDown', { name })}
            disabled={index === visibleTiles.length - 1}
            onPress={() => settings.update({ visibleTiles: moveTile(visibleTiles, tileId, 1) })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', height: 53 },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tile,
    paddingLeft: spacing.xs,
  },
  name: { flex: 1 },
});
