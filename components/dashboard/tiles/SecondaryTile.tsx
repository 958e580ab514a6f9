import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getTileWeight } from '../../../src/core/settings/tileLayout';
import type { TileId } from '../../../src/core/settings/tiles';
import { Card } from '../../ui/Card';
import type { DialogOpenerProps } from '../dashboardDialog';
import { NoteControls, StopwatchControls } from './controlTiles';
import { AltitudeValue, CoordinatesValue, HeadingValue, SatellitesValue } from './receiverTiles';
import { StartTimeValue, TimeValue } from './timeTiles';
import { ElevationValue, TripSpeedValue } from './tripTiles';

interface SecondaryTileProps extends DialogOpenerProps {
  tileId: TileId;
}

export function SecondaryTile(props: SecondaryTileProps): ReactElement {
  return (
    <Card style={[styles.tile, { flex: getTileWeight(props.tileId) }]}>{renderContent(props)}</Card>
  );
}

function renderContent({ tileId, onOpenDialog }: SecondaryTileProps): ReactElement {
  switch (tileId) {
    case 'average':
    case 'partialAverage':
    case 'maxSpeed':
      return <TripSpeedValue tileId={tileId} />;
    case 'ascent':
    case 'descent':
      return <ElevationValue tileId={tileId} />;
    case 'altitude':
      return <AltitudeValue />;
    case 'heading':
      return <HeadingValue />;
    case 'satellites':
      return <SatellitesValue />;
    case 'coordinates':
      return <CoordinatesValue />;
    case 'time':
      return <TimeValue />;
    case 'startTime':
      return <StartTimeValue onOpenDialog={onOpenDialog} />;
    case 'note':
      return <NoteControls />;
    case 'stopwatch':
      return <StopwatchControls />;
  }
}

const styles = StyleSheet.create({ tile: { flexDirection: 'row' } });
