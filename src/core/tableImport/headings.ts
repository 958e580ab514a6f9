import { findUnit, isSpeedUnit, type CellUnit } from './quantity';
import { createWordMatcher, splitWords } from './words';

/** `distance` is a column that does not say whether a row begins or ends there. */
export type ColumnRole = 'from' | 'to' | 'distance' | 'speed' | 'pause';

interface Heading {
  role: ColumnRole | null;
  unit: CellUnit | null;
}

// Each list holds English, Portuguese, Italian, Spanish, French and German words, without accents.
const isSpeedWord = createWordMatcher(`speed speeds average avg cast velocity v vel media medias
  velocidade velocita velocidad vitesse moyenne moy schnitt sollschnitt durchschnitt
  geschwindigkeit sollgeschwindigkeit durchschnittsgeschwindigkeit`);
const isPauseWord = createWordMatcher(`pause pauses wait break pausa paragem espera sosta
  attesa parada arret attente halt wartezeit pausenzeit standzeit neutralisation neutralization
  neutralizacao neutralizzazione neutralizacion`);
const isTimeWord = createWordMatcher(`time duration tempo hora duracao ora orario durata tiempo
  duracion temps heure duree zeit sollzeit startzeit fahrzeit uhrzeit dauer`);
const isLengthWord = createWordMatcher(`length partial interval inter next parcial comprimento
  parziale parziali lunghezza longitud partiel partielle longueur teilstrecke lange laenge`);
const isFromWord = createWordMatcher(`from start begin desde inicio inicial partir partida inizio
  iniziale partenza salida depuis debut depart von ab anfang beginn`);
const isToWord = createWordMatcher(`to until till end finish ate fim final chegada fino fine finale
  arrivo hasta fin llegada meta jusqu jusque jusqua arrivee bis ende ziel`);
const isFromPreposition = createWordMatcher('de do da dal del du');
const isToPreposition = createWordMatcher('a ao al au');
const isDistanceWord = createWordMatcher(`distance distances dist total odometer odo distancia
  distanza totale progressiva progressivi pk kilometrage distanz strecke gesamt entfernung`);
const isTotalWord = createWordMatcher(`total totals sum totais soma totale totali somma totales
  suma totaux somme gesamt summe`);

function findRole(words: readonly string[], unit: CellUnit | null): ColumnRole | null {
  if (isSpeedUnit(unit)) return 'speed';
  if (words.some(isPauseWord)) return 'pause';
  const isTime = words.some(isTimeWord) || unit === 's' || unit === 'min';
  // "Stop" heads a pause as well as the column after "Start".
  if (words.includes('stop')) return isTime ? 'pause' : 'to';
  if (isTime) return null;
  if (words.some(isSpeedWord)) return 'speed';
  if (words.some(isLengthWord)) return null;
  if (words.some(isFromWord)) return 'from';
  if (words.some(isToWord)) return 'to';

  // A preposition counts only on its own: "Número de nota" is not a distance.
  const otherWords = words.filter((word) => !isDistanceWord(word) && findUnit(word) === null);
  if (otherWords.length === 0) return words.length > 0 ? 'distance' : null;
  if (otherWords.every(isToPreposition)) return 'to';
  if (otherWords.every(isFromPreposition)) return 'from';
  return words.some(isDistanceWord) ? 'distance' : null;
}

export function parseHeading(cellText: string): Heading {
  const words = splitWords(cellText);
  const unit = words.map(findUnit).find((wordUnit) => wordUnit !== null) ?? null;
  return { role: findRole(words, unit), unit };
}

/** True for a word such as "Finish" in place of the last distance or speed. */
export function isEndMarker(cellText: string): boolean {
  return !/\d/.test(cellText) && splitWords(cellText).some(isToWord);
}

export function isTotalLabel(cellText: string): boolean {
  return splitWords(cellText).slice(0, 1).some(isTotalWord);
}

export function mentionsPause(cellText: string): boolean {
  return splitWords(cellText).some(isPauseWord);
}
