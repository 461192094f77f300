import { range } from "es-toolkit";
import { NeckGeometry } from "@/lib/playing/neckGeometry";
import { characters, freeCopyName } from "../names";
import { PRESETS, resizeTuning } from "../presets";
import { setupSchema } from "../schemas";
import { pitchName } from "@/lib/theory/spelling";
import { guitar } from "./support";

const check = (name, taken = []) => {
  const { data, error } = setupSchema(taken).safeParse(guitar({ name }));
  return error ? error.issues[0].message : data.name;
};

test("the presets have their tunings and sounds", () => {
  expect(
    PRESETS.map(
      ({ id, sound, tuning }) => `${id} ${sound} ${tuning.map((midi) => pitchName(midi))}`,
    ),
  ).toEqual([
    "standard acoustic E2,A2,D3,G3,B3,E4",
    "cross-note acoustic E2,B2,E3,G3,B3,E4",
    "fourths electric E2,A2,D3,G3,C4,F4",
    "balalaika acoustic E4,E4,A4",
    "ukulele classical G4,C4,E4,A4",
  ]);
});

test("fewer strings drop the highest, and a new one takes Standard guitar's note", () => {
  expect(resizeTuning([67, 60, 64, 69], 2)).toEqual([67, 60]);
  expect(resizeTuning([67, 60, 64, 69], 6)).toEqual([67, 60, 64, 69, 59, 64]);
});

test.each(["", "   ", "\u00a0\t", "\u200b"])("the blank name %j is refused", (name) => {
  expect(check(name)).toBe("required");
});

test("no character that shows nothing makes a name, or another name", () => {
  const ignorable = range(0x110000)
    .map((code) => String.fromCodePoint(code))
    .filter((character) => /[\p{DI}\p{Cc}\p{White_Space}]/u.test(character));
  expect(ignorable).toEqual(expect.arrayContaining(["\u3164", "\uffa0", "\u202e", "\ufe0f"]));
  const passing = [...ignorable, ..."\u2800\ufff9\ufffc\u{13441}\u{16fe4}\u{1d159}"].filter(
    (blank) =>
      check(blank) !== "required" ||
      check(`${blank} \u2800${blank}`) !== "required" ||
      check(`Tenor${blank}`, ["Tenor"]) !== "taken",
  );
  expect(passing.map((blank) => blank.codePointAt(0).toString(16))).toEqual([]);
});

test("flags that differ only in their invisible tags are different names", () => {
  const flag = (region) =>
    String.fromCodePoint(0x1f3f4, ...[...region].map((c) => 0xe0000 + c.charCodeAt(0)), 0xe007f);
  expect(check(flag("gbsct"), [flag("gbwls")])).toBe(flag("gbsct"));
});

test.each([
  "⠛⠥⠊",
  "기타",
  "Guitarrón",
  "Балалайка",
  "三味線",
  "عود",
  "<b>&amp; {{name}}</b>",
  "007",
  "👩‍🎤".repeat(30),
  "e\u0301".repeat(30),
])("the name %s is kept as typed, but trimmed", (name) => expect(check(` ${name} `)).toBe(name));

test("a name of 31 characters is too long", () => {
  expect(check("a".repeat(31))).toBe("tooLong");
});

test.each([
  ["tenor", "TENOR"],
  ["Guitarro\u0301n", "GUITARRÓN"],
  ["Ｔｅｎｏｒ", "Tenor"],
  ["my\u00a0 bass ", "My bass"],
  ["My\u3164bass", "My\u2800bass"],
  ["My\tba\u034fss", "My bass"],
  ["STRASSE", "Straße"],
])("%s is taken by %s", (name, taken) => {
  expect(check(name, [taken])).toBe("taken");
});

test("an accent makes another name", () => {
  expect(check("Guitarron", ["Guitarrón"])).toBe("Guitarron");
});

test("a copy gets a free name of at most 30 characters", () => {
  expect(freeCopyName("Tenor", ["Tenor"])).toBe("Tenor copy");
  expect(freeCopyName("Tenor copy", ["tenor COPY", "Tenor copy 2"])).toBe("Tenor copy 3");
  const taken = ["🎸".repeat(30)];
  for (let i = 0; i < 12; i++) taken.push(freeCopyName(taken[0], taken));
  expect(taken.at(-1)).toBe(`${"🎸".repeat(22)} copy 12`);
  expect(taken.map((name) => characters(name).length)).toEqual(Array(13).fill(30));
});

test("left-handed, the nut and fret 1 are on the right and the strum zone on the left", () => {
  const [right, left] = [false, true].map(
    (leftHanded) => new NeckGeometry(guitar({ leftHanded }), { width: 800, height: 300 }),
  );
  expect(left.edgeX(1)).toBe(800 - right.edgeX(1));
  expect([790, 740, 10].map((x) => left.columnAt(x))).toEqual([0, 1, left.strumColumn]);
});
