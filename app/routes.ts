import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParameters = {
  Permission: undefined;
  Dashboard: undefined;
  Trips: undefined;
  TripDetail: { tripId: string };
  Stages: undefined;
  StageEditor: { stageId: string };
  Calibration: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;
