import * as fc from 'fast-check';
import type { StageRow } from '../../src/core/regularity/stage';
import { validateRows } from '../../src/core/regularity/stageValidation';
import { parseSpeedTable } from '../../src/core/tableImport/parseSpeedTable';
import type { DistanceUnit } from '../../src/core/units';

function parseTable(text: string, defaultUnit: DistanceUnit = 'km') {
  const result = parseSpeedTable(text, defaultUnit);
  if (result.status === 'failed') throw new Error(JSON.stringify(result.error));
  return result;
}

const CLOSED_ROWS = [
  { endDistance: 2.5, speed: 45, pauseS: 0 },
  { endDistance: 6, speed: 49.9, pauseS: 0 },
  { endDistance: 9, speed: 38, pauseS: 0 },
];
const OPEN_ROWS = [...CLOSED_ROWS.slice(0, 2), { endDistance: null, speed: 38, pauseS: 0 }];

test.each([
  ['from and to columns', 'from,to,speed\n0,2.5,45\n2.5,6,49.9\n6,9,38'],
  ['the speed first', 'Speed;To\n45;2,5\n49,9;6\n38;9'],
  ['no header and end distances', '2.5 45\n6 49.9\n9 38'],
  ['no header and the speed first', '45\t2,5\n49,9\t6\n38\t9'],
  ['no header and three reversed columns', '45;2,5;0\n49,9;6;2,5\n38;9;6'],
  ['no header and row numbers', '1;0;2,5;45\n2;2,5;6;49,9\n3;6;9;38'],
  ['no header and a time column', '2,5;45;03:20\n6;49,9;07:32\n9;38;12:16'],
  ['quoted decimal commas', 'to,speed\n"2,5",45\n6,"49,9"\n9,38'],
  ['a sep= line', 'sep=:\r\nto:speed\r\n2,5:45\r\n6:49,9\r\n9:38'],
  ['units in cells', 'km 2,5;45 km/h\nkm 6;49,9km/h\nkm 9;38 kph'],
  ['metres in the header', 'To (m);Speed\n2500;45\n6000;49,9\n9000;38'],
  ['grouped metres', 'Bis (m);Schnitt\n2.500;45\n6 000;49,9\n9.000;38'],
  ['three decimals', 'to;speed\n2,500;45\n6,000;49,9\n9,000;38'],
  ['units in a second header row', 'To;Speed\nm;km/h\n2500;45\n6000;49,9\n9000;38'],
  ['spaces and units', 'PR 3\nTo (km) Speed (km/h)\n2,5 km 45\n6 km 49,9\n9 km 38'],
  ['titles and empty rows', '\ufeffRali de Fafe;;\nPR;3\n\nAté;Média\n2,5;45\n;\n6;49,9\n9;38\n;;'],
  ['spaces and a unit as a heading', 'From To km/h\n0 2,5 45\n2,5 6 49,9\n6 9 38'],
  ['a total row', 'Nº;To;Speed\n1;2,5;45\n2;6;49,9\n3;9;38\nTotal;9;44,1'],
  ['a footer', 'to,speed\n2.5,45\n6,49.9\n9,38\n\nIssued by the club in 2027'],
  ['a repeated header', 'to;speed\n2,5;45\nto;speed\n6;49,9\n9;38'],
  ['a finish row', 'from;speed\n0;45\n2,5;49,9\n6;38\n9;Finish'],
  ['a column of lengths', 'Partial km;Total km;Speed\n2,5;2,5;45\n3,5;6;49,9\n3;9;38'],
  ['a time column', 'Start time;End km;Average\n0;2,5;45\n200;6;49,9\n452;9;38'],
  ['a preposition in another heading', 'Nº de nota;Km de fin;Media\n4;2,5;45\n7;6;49,9\n9;9;38'],
  ['spaces and a two-word heading', 'To Target speed Time (min)\n2.5 45 3.3\n6 49.9 7.5\n9 38 12'],
  ['spaces and a note in one row', 'To Speed Notes\n2.5 45\n6 49.9 after the bridge\n9 38'],
  ['a finish row with no speed', 'Km;Speed\n0;45\n2,5;49,9\n6;38\n9,00;'],
  [
    'a finish row that repeats the speed',
    'Point;Km;Speed\nStart;0;45\nA;2,5;49,9\nB;6;38\nFinish;9;38',
  ],
  ['Start as the first distance', 'From,To,Speed\nStart,2.5,45\n2.5,6,49.9\n6,9,38'],
  ['an unknown heading over the ends', 'Von;Ankunft;Schnitt\n0;2,5;45\n2,5;6;49,9\n6;9;38'],
  ['apostrophes as decimal marks', "Hasta km;Media\n2'500;45\n6’000;49'9\n9;38"],
  ['apostrophes in metres', "Bis (m);Schnitt\n2'500;45\n6'000;49.9\n9'000;38"],
  ['metres headed mts', 'Hasta (mts);Media\n2500;45\n6000;49,9\n9000;38'],
  ['a total time', 'Até;Média\n2,5;45\n6;49,9\n9;38\nTempo total;00:12:16'],
  ['a total distance', 'Até;Média\n2,5;45\n6;49,9\n9;38\nDistância total;9,00 km'],
  ['two numbers in a title', 'Etapa;1;Troço;3\nDe;Até;Média\n0;2,5;45\n2,5;6;49,9\n6;9;38'],
  ['a note about a stop sign', 'To;Speed;Note\n2,5;45;Stop sign in 200 m\n6;49,9;\n9;38;'],
])('a table with %s is read to its last distance', (_, text) => {
  expect(parseTable(text).rows).toEqual(CLOSED_ROWS);
});

test.each([
  ['start distances only', 'from,speed\n0,45\n2.5,49.9\n6,38'],
  ['no header and distances from 0', '45 0\n49,9 2,5\n38 6'],
  ['no header and row numbers', '1,0,45\n2,2.5,49.9\n3,6,38'],
  ['a distance column from 0', 'km;km/h\n0;45\n2,5;49,9\n6;38'],
  ['an empty last distance', 'from;to;speed\n0;2,5;45\n2,5;6;49,9\n6;;38'],
  ['a word as the last distance', 'bis;schnitt\n2,5;45\n6;49,9\nZiel;38'],
  ['spaces and Fim as the last distance', 'Até Média\n2,5 45\n6 49,9\nFim 38'],
  ['no header and Ziel as the last distance', '2,5 45\n6 49,9\nZiel 38'],
  ['no header and Start as the first distance', 'Start 45\n2.5 49.9\n6 38'],
])('a table with %s has an open end', (_, text) => {
  expect(parseTable(text).rows).toEqual(OPEN_ROWS);
});

test.each([
  'Average speed;End;Start',
  'Speed;Stop;Start',
  'Média;Até;De',
  'MEDIA;ATE;DESDE',
  'M\ufffddia (km/h);At\ufffd (km);In\ufffdcio',
  'Velocità;Al km;Dal km',
  'Velocidad;Hasta;Desde',
  'Moyenne imposée;Jusqu’à;À partir de',
  'Vitesse;\ufffd;De',
  'Sollschnitt;bis km;ab km',
  'Média;Término;Início',
  'Ø;Nach;Von',
  'Promedio;P.K. fin;P.K. inicio',
  'Km/hora;Fin de tramo;Inicio de tramo',
  'Km/ora;A;Da',
  'km/Std;Bis;Von',
  'speed_kmh;toKm;fromKm',
])('the header %s names the columns', (header) => {
  expect(parseTable(`${header}\n45;2,5;0\n49,9;6;2,5\n38;9;6`)).toMatchObject({
    rows: CLOSED_ROWS,
    hasInferredColumns: false,
  });
});

test.each([
  'Km totali',
  'Km progr.',
  'Gesamtstrecke',
  'Kilometrierung',
  'km-Stand',
  'P.K.',
  'Distance from start',
])('the heading %s names distances from the start', (heading) => {
  const text = `Km parziali;${heading};Speed\n2,5;2,5;45\n3,5;6;49,9\n3;9;38`;
  expect(parseTable(text).rows).toEqual(CLOSED_ROWS);
});

test.each([
  'Section distance',
  'Leg distance',
  'Distância do sector',
  'Distances partielles',
  'Dist. part.',
  'Distance to end of section',
])('increasing lengths headed %s are not taken for distances from the start', (heading) => {
  expect(parseSpeedTable(`${heading};Speed\n2,35;45\n2,77;49,9`, 'km')).toMatchObject({
    error: { cause: 'missingDistanceColumn', rowNumber: 1 },
  });
});

test.each([
  ['Hasta viñeta', 'Km;Media'],
  ['Bis Bild', 'Km;Schnitt'],
  ['Speed limit', 'To;Target'],
  ['V max', 'Bis;Soll'],
])('a column headed %s is ignored and named', (heading, otherHeadings) => {
  const text = `${heading};${otherHeadings}\n50;2,5;45\n70;6;49,9\n90;9;38`;
  expect(parseTable(text)).toMatchObject({
    rows: CLOSED_ROWS,
    ignoredColumns: [{ columnNumber: 1, heading }],
  });
});

test('a column of text is not named as ignored', () => {
  expect(parseTable('To;Speed;Note\n2;45;Bridge').ignoredColumns).toEqual([]);
});

test('Stop beside From and To is a pause', () => {
  const { rows } = parseTable('From,To,Speed,Stop\n0,2,30,10\n2,5,35,20');
  expect(rows.map(({ pauseS }) => pauseS)).toEqual([10, 20]);
});

test.each([
  ['Pause', '30', 30],
  ['Pause (min)', '1,5', 90],
  ['Tempo de pausa', '1:15', 75],
  ['Stop (s)', '20', 20],
  ['Wait', '2 min', 120],
  ['Pause (mn)', '2', 120],
  ['Pause in Minute', '2', 120],
  ["Sosta (')", '2', 120],
  ['Sosta', `1'30"`, 90],
  ['Pause (hh:mm)', '00:02', 120],
  ['Pause (mm:ss)', '00:02', 2],
  ['Neutro', '20', 20],
  ['Neutralizado', '20', 20],
  ['Stop', '20', 20],
  ['Stopp (s)', '20', 20],
  ['Delay (s)', '20', 20],
  ['Zeitzuschlag', '20', 20],
])('a pause headed %s of %s is %d s', (heading, cell, expectedPauseS) => {
  const { rows } = parseTable(`from;speed;${heading}\n0;45;\n2;40;${cell}`);
  expect(rows.map(({ pauseS }) => pauseS)).toEqual([0, expectedPauseS]);
});

test.each([
  'To (miles),Speed\n2,30',
  'To,Speed\n2,30 mph',
  'All speeds in mph\nTo,Speed\n2,30',
  'All distances in miles\nTo,Speed\n2,30',
  'To,M.P.H.\n2,30',
  'To,Speed (miles per hour)\n2,30',
])('the unit named in %j overrides the default', (text) => {
  expect(parseTable(text, 'km')).toMatchObject({ unit: 'mi', isUnitAssumed: false });
});

test('a speed that equals the previous distance is not taken for a start distance', () => {
  expect(parseTable('42 24 0\n24 41 24\n66 67 41').rows.map(({ speed }) => speed)).toEqual([
    42, 24, 66,
  ]);
});

test('a table that names no unit gets the default', () => {
  expect(parseTable('to,speed\n2,30', 'mi')).toMatchObject({ unit: 'mi', isUnitAssumed: true });
});

test.each([
  ['gapOrOverlap', 3, 'from;to;speed\n0;2;45\n2,5;6;40'],
  ['gapOrOverlap', 3, '0;2;45\n2;6;40\n5;9;38'],
  ['nonZeroStart', 1, '1,5;2;45\n2;6;40\n6;9;38'],
  ['nonZeroStart', 2, 'from;speed\n1,5;45\n4;40'],
  ['distanceNotIncreasing', 5, 'Title\nfrom;speed\n0;45\n6;40\n4;38'],
  ['distanceNotIncreasing', 2, 'to;speed\n0;45\n6;40'],
  ['distanceOutOfRange', 2, 'to km;speed\n12000;45'],
  ['missingDistance', 2, 'to;speed\n;45\n6;40'],
  ['missingDistance', 3, 'from;speed\n0;45\n;40\n6;38'],
  ['missingDistance', 3, 'from;speed\n0;45\n;40'],
  ['missingSpeed', 3, 'from;speed\n0;45\n6;'],
  ['speedOutOfRange', 2, 'to;speed\n2;499'],
  ['speedOutOfRange', 2, 'to;speed\n2;-40'],
  ['pauseOutOfRange', 2, 'to;speed;pause\n2;40;-5'],
  ['invalidNumber', 3, 'from;speed\n0;45\n2;4O\n6;38'],
  ['invalidNumber', 1, 'O;45\n2;40\n6;38'],
  ['invalidNumber', 3, 'from;speed\n0;45\nPause 30 s\n6;38'],
  ['invalidNumber', 3, 'from;speed\n0;45\n2.5.1;4O'],
  ['invalidNumber', 3, 'from;speed\n0;45\nn/a;n/a'],
  ['cellCountMismatch', 3, 'from,speed\n0,45\n2,5,49,9'],
  ['cellCountMismatch', 3, 'from,speed,note\n0,45\n2,5,49'],
  ['cellCountMismatch', 2, '0,45\n2,5,49\n6,38'],
  ['cellCountMismatch', 2, 'to,speed,note\n2,5,49\n6,38'],
  ['ambiguousColumns', 1, '1;0;45'],
  ['ambiguousColumns', 1, '14;14;0\n35;27;14'],
  ['ambiguousColumns', 1, '12;30\n20;40'],
  ['ambiguousColumns', 1, '5;30\n4;40\n12;50'],
  ['ambiguousColumns', 1, '0;45;30\n2;40;0\n6;38;15'],
  ['ambiguousColumns', 1, '1;0-2,5;45\n2;2,5-6;40'],
  ['ambiguousNumber', 3, 'from;speed\n0;49,9\n1.234;40'],
  ['ambiguousNumber', 3, 'from (m);speed\n0;49.9\n1.234;40'],
  ['ambiguousUnit', 3, 'from;speed\n0;45\n2500;40'],
  ['ambiguousUnit', 2, 'to;speed\n2,5;45\n6000 m;40'],
  ['mixedUnits', 1, 'to (km);speed (mph)\n2;30'],
  ['mixedUnits', 3, 'to;speed\n2 km;45\n6 mi;40'],
  ['unexpectedUnit', 1, 'to;speed (m/s)\n2;12'],
  ['unexpectedUnit', 2, 'to;speed\n45 km/h;2 km'],
  ['duplicateColumn', 1, 'to;speed dry;speed wet\n2;45;40'],
  ['missingSpeedColumn', 1, 'from;to\n0;20\n20;40'],
  ['missingDistanceColumn', 1, 'length;speed\n2;45\n3;40'],
  ['missingDistanceColumn', 1, 'Leg;Distance;Speed\n1;2,35;45\n2;2,77;40'],
  ['missingSpeedColumn', 1, 'To;Speed limit (km/h)\n2;50'],
  ['duplicateColumn', 1, 'Hasta;Km;Media\n4;2,35;45\n9;5,12;49,9'],
  ['unalignedColumns', 2, 'Desde Hasta Tiempo ideal Media Nota\n0 2,35 3:08 45 4'],
  ['unalignedColumns', 2, 'From To Speed Pause Time\n0 2 45 160\n2 5 50 20 396'],
  ['unalignedColumns', 2, 'Von Bis Schnitt Pause in Minuten\n0 2 45 2'],
  ['valueOutsideTable', 4, 'From,To,Speed\n0,2,45\n2,8,50\nThen 36 km/h to the finish'],
  ['valueOutsideTable', 4, 'Até Média\n2 45\n8 50\nResto 36'],
  ['valueOutsideTable', 4, 'From;Speed\n0;45\n2;50\nFinish at 8,5 km'],
  ['valueOutsideTable', 1, 'Start at 45 km/h\nKm,Speed\n2.35,49.9\n5.12,36'],
  ['valueOutsideTable', 1, 'TC 45\n2.35 49.9\n5.12 36'],
  ['invalidNumber', 3, '2;45\n4;40\nTo;Speed;Note\n6;38'],
  ['pauseInNote', 3, 'From,To,Speed,Notes\n0,2,30,\n2,5,35,Pause 20 s'],
  ['ambiguousPause', 2, 'To;Speed;Pause (min)\n2;30;1.30'],
  ['ambiguousPause', 2, 'To;Speed;Pause\n2;30;0.50'],
  ['ambiguousPause', 2, 'To;Speed;Pause (hundredths)\n2;30;50'],
  ['ambiguousPause', 2, 'To;Speed;Pause (1/100 min)\n2;30;50'],
  ['ambiguousNumber', 2, 'Hasta km;Media\n2 350;45'],
  ['unbalancedQuote', 2, 'to,speed,note\n2,45,"bridge\n6,40,'],
  ['noRows', null, ''],
  ['noRows', null, 'from;to;speed'],
  ['notText', null, 'PK\u0003\u0004\0\0'],
])('the error is %s in row %p for %j', (cause, rowNumber, text) => {
  expect(parseSpeedTable(text, 'km')).toMatchObject({ error: { cause, rowNumber } });
});

function createLongTable(rowCount: number) {
  return Array.from({ length: rowCount }, (_, rowIndex) => `${rowIndex / 10};40`).join('\n');
}

test('5,000 rows are accepted', () => {
  expect(parseTable(createLongTable(5000)).rows).toHaveLength(5000);
});

test('5,001 rows are refused', () => {
  expect(parseSpeedTable(createLongTable(5001), 'km')).toMatchObject({
    error: { cause: 'tooManyRows' },
  });
});

test('text over 1 MB is refused', () => {
  expect(parseSpeedTable('x'.repeat(1_000_001), 'km')).toMatchObject({
    error: { cause: 'tooLarge' },
  });
});

const rowsArbitrary = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 30_000 }), fc.integer({ min: 1000, max: 12_000 })), {
    minLength: 1,
    maxLength: 8,
  })
  .map((sections): StageRow[] => {
    let endM = 0;
    return sections.map(([lengthM, speedHundredths]) => {
      endM += lengthM;
      return { endDistance: endM / 1000, speed: speedHundredths / 100, pauseS: 0 };
    });
  });

type ColumnName = 'from' | 'to' | 'speed';

interface Layout {
  columns: ColumnName[];
  delimiter: string;
  decimalMark: string;
}

const layoutArbitrary: fc.Arbitrary<Layout> = fc.record({
  columns: fc.oneof(
    fc.shuffledSubarray<ColumnName>(['from', 'to', 'speed'], { minLength: 3 }),
    fc.shuffledSubarray<ColumnName>(['to', 'speed'], { minLength: 2 }),
  ),
  delimiter: fc.constantFrom(',', ';', '\t', ' '),
  decimalMark: fc.constantFrom('.', ','),
});

function writeRows(rows: StageRow[], { columns, delimiter, decimalMark }: Layout) {
  const quote = delimiter === decimalMark ? '"' : '';
  return rows
    .map(({ endDistance: to, speed }, rowIndex) => {
      const values = { from: rows[rowIndex - 1]?.endDistance ?? 0, to, speed };
      return columns
        .map((column) => quote + String(values[column]).replace('.', decimalMark) + quote)
        .join(delimiter);
    })
    .join('\n');
}

test('a table with a header is read back exactly in any layout', () => {
  fc.assert(
    fc.property(rowsArbitrary, layoutArbitrary, (rows, layout) => {
      const text = `${layout.columns.join(layout.delimiter)}\n${writeRows(rows, layout)}`;
      expect(parseTable(text).rows).toEqual(rows);
    }),
  );
});

test('a table without a header is read back exactly or reported as ambiguous', () => {
  fc.assert(
    fc.property(rowsArbitrary, layoutArbitrary, (rows, layout) => {
      const result = parseSpeedTable(writeRows(rows, layout), 'km');
      expect([rows, 'ambiguousColumns']).toContainEqual(
        result.status === 'parsed' ? result.rows : result.error.cause,
      );
    }),
  );
});

test('any text gives valid rows or an error', () => {
  const unit = fc.constantFrom(...'0159,.;\t\n\n "-', 'to', 'from', 'speed', 'km', '\ufffd');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), (text) => {
      const result = parseSpeedTable(text, 'km');
      expect(result.status === 'failed' || validateRows(result.rows).firstProblem === null).toBe(
        true,
      );
    }),
  );
});
