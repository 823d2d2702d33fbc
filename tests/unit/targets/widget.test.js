// Compares the widget's Swift sources and resources with the JavaScript that they mirror.
import { readdirSync, readFileSync } from 'node:fs';

import { TIMES_OF_DAY } from '../../../src/domain/timesOfDay';
import { darkColors, lightColors } from '../../../src/styles/colors';
import { buildSession } from '../../utils/sessions';
import { buildSnapshot, TIMER_URL } from '../../utils/widgets';

const TARGET_DIRECTORY = 'targets/widget';

const swiftSource = readdirSync(TARGET_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.swift'))
  .map((fileName) => readFileSync(`${TARGET_DIRECTORY}/${fileName}`, 'utf8'))
  .join('\n');

/** Returns the capture groups of each match of `pattern`. */
function listMatches(pattern, text = swiftSource) {
  return [...text.matchAll(pattern)].map(([, ...groups]) => groups);
}

describe('the Codable types', () => {
  function buildValuesByStruct() {
    const entry = buildSnapshot([buildSession('2027-01-21T13:00')]).entries[0];
    return {
      Snapshot: { entries: [entry] },
      DayEntry: entry,
      WallClockTime: entry.start,
      Streak: entry.streak,
      Goal: entry.goals[0],
      WeekChart: entry.chart,
      ChartBar: entry.chart.bars[0],
    };
  }

  const CONSTRUCTORS = { Bool: Boolean, Double: Number, GoalKind: String, Int: Number, String };

  function readStructShape(structName) {
    const [[body]] = listMatches(new RegExp(`struct ${structName}: Codable {([^}]*)}`, 'g'));
    const fields = listMatches(/let (\w+): (\[?\w+)/g, body).map(([fieldName, swiftType]) => [
      fieldName,
      expect.any(swiftType.startsWith('[') ? Array : (CONSTRUCTORS[swiftType] ?? Object)),
    ]);
    return Object.fromEntries(fields);
  }

  test.each(listMatches(/struct (\w+): Codable/g))(
    '%s has the keys and value types of the snapshot',
    (structName) => {
      expect(buildValuesByStruct()[structName]).toEqual(readStructShape(structName));
    },
  );

  test('the optional fields are those that the snapshot can leave null', () => {
    const json = JSON.stringify(buildSnapshot([]).entries[0]);

    expect(listMatches(/"(\w+)":null/g, json)).toEqual(
      listMatches(/let (\w+): \w+\?/g, readFileSync(`${TARGET_DIRECTORY}/Snapshot.swift`, 'utf8')),
    );
  });

  test('GoalKind has a case for each kind of goal', () => {
    const [[caseList]] = listMatches(/enum GoalKind: String, Codable {\s+case (.*)/g);

    const { goals } = buildSnapshot([], { brushingTimes: TIMES_OF_DAY }).entries[0];

    expect(goals.map((goal) => goal.kind)).toEqual(caseList.split(', '));
  });
});

describe('the string catalog', () => {
  const { strings } = JSON.parse(readFileSync(`${TARGET_DIRECTORY}/Localizable.xcstrings`, 'utf8'));

  test('has exactly the keys that the views use', () => {
    const usedKeys = listMatches(/(?:localized: |DisplayName\(|\.description\()"(.+?)"/g).flat();

    expect(new Set(Object.keys(strings))).toEqual(new Set(usedKeys));
  });

  test.each(Object.keys(strings))('has %s in six languages', (key) => {
    expect(Object.keys(strings[key].localizations)).toEqual([
      'de',
      'en',
      'es',
      'fr',
      'hi',
      'zh-Hans',
    ]);
  });
});

test('the only widgetURL is TIMER_URL', () => {
  expect(listMatches(/widgetURL\(URL\(string: "(.+)"\)\)/g)).toEqual([[TIMER_URL]]);
});

test.each(listMatches(/let (\w+) = Color\(light: 0x(\w+), dark: 0x(\w+)\)/g))(
  'the color %s equals its values in lightColors and darkColors',
  (colorName, lightRgba, darkRgba) => {
    expect(`#${lightRgba}`).toBe(lightColors[colorName].padEnd(9, 'F'));
    expect(`#${darkRgba}`).toBe(darkColors[colorName].padEnd(9, 'F'));
  },
);

describe.each([...new Set(listMatches(/Font\.custom\("(.+?)"/g).flat())])(
  'the font %s',
  (fontName) => {
    const fileName = `${fontName}.ttf`;

    test('equals the file in assets/fonts', () => {
      const widgetFont = readFileSync(`${TARGET_DIRECTORY}/${fileName}`);

      expect(widgetFont.equals(readFileSync(`assets/fonts/${fileName}`))).toBe(true);
    });

    test('is registered in Info.plist', () => {
      expect(readFileSync(`${TARGET_DIRECTORY}/Info.plist`, 'utf8')).toContain(fileName);
    });
  },
);
