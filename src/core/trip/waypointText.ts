/** In UTF-16 code units, as a text input counts. */
export const MAX_WAYPOINT_TEXT_LENGTH = 200;
