import { createWordMatcher } from './words';

// Each list holds English, Portuguese, Italian, Spanish, French and German words, without accents.

export const isSpeedWord = createWordMatcher(`speed speeds average avg cast velocity v vel vm media
  medias velocidade velocita velocidad promedio vitesse moyenne moy schnitt sollschnitt durchschnitt
  geschwindigkeit sollgeschwindigkeit durchschnittsgeschwindigkeit`);
export const isTargetWord = createWordMatcher(`target required alvo imposta objetivo impuesta
  imposee cible soll vorgabe`);
export const isLimitWord = createWordMatcher(`limit limits max maximum top legal minimum limite
  maxima minima massima maxi maximale minimale maximal hochst erlaubt zulassige`);

export const isPauseWord = createWordMatcher(`pause pauses wait waiting break delay hold add neutral
  pausa pausas paragem espera neutro neutra neutralizado neutralizada neutralizacao sosta attesa
  fermata neutralizzato neutralizzazione parada detencion neutralizacion arret attente neutralise
  neutralisation neutralization halt stopp wartezeit pausenzeit standzeit haltezeit stoppzeit
  zuschlag zeitzuschlag`);
export const isTimeWord = createWordMatcher(`time duration tempo hora duracao ora orario durata
  tiempo duracion temps heure duree zeit sollzeit startzeit fahrzeit uhrzeit dauer gesamtzeit`);

export const isStartWord = createWordMatcher(`start begin initial inicio inicial partida largada
  inizio iniziale partenza salida debut depart initiale anfang beginn`);
export const isFromWord = createWordMatcher('from at desde partir depuis dall dalla von ab bei');
export const isToWord = createWordMatcher(`to until till end finish ate fim final termino chegada
  fino fine finale arrivo hasta fin llegada meta jusqu jusque jusqua arrivee bis nach ende ziel`);
export const isFromPreposition = createWordMatcher('de do da dal del du');
export const isToPreposition = createWordMatcher('a ao al au');
export const isFillerWord = createWordMatcher(
  'the of in up o em el la le l d en il di der des vom',
);

export const isDistanceWord = createWordMatcher(`distance distances dist distancia distancias
  distanza distanze distanz strecke entfernung`);
/** Says that a distance is measured from the start. */
export const isCumulativeWord = createWordMatcher(`odometer odo cumulative cum accumulated overall
  acumulado acumulada acumulados acum odometro quilometragem progressiva progressivi progressivo
  progr prog kilometraje pk kilometrage cumul cumule cumulee cumules kilometrierung kilometerstand
  stand gesamtstrecke gesamtdistanz`);
export const isTotalWord = createWordMatcher(`total totals tot sum totais soma totale totali somma
  totales suma totaux somme gesamt summe gesamtzeit gesamtstrecke gesamtdistanz`);
/** Names the stretch between two speed changes. */
export const isSectionWord = createWordMatcher(`section sector segment leg change setor trecho troco
  settore tratto tramo secteur troncon abschnitt sektor schnittwechsel`);
