// Prints the table of docs/gestures.md. Its arguments are a seed and the number of runs.
import { median, unzip } from "es-toolkit";
import { LICKS, NECKS, steepestOfBends, tryLick } from ".";

const [seed = "report", count = "5000"] = process.argv.slice(2);
const runs = Number(count);
if (!Number.isInteger(runs) || runs < 1) throw new Error(`"${count}" is no number of runs`);

const screens = Object.keys(NECKS);
const printRow = (...cells) => process.stdout.write(`| ${cells.join(" | ")} |\n`);

printRow("Lick", ...screens);
printRow("---", ...screens.map(() => "---"));
const steepest = unzip(screens.map((screen) => steepestOfBends(screen, seed, runs).map(median)));
for (const [index, way] of ["up", "down"].entries()) {
  printRow(
    `Steepest change, ${way}`,
    ...steepest[index].map((cents) => `${cents.toFixed(0)} cents`),
  );
}
for (const name of Object.keys(LICKS)) {
  const percents = screens.map((screen) => tryLick(name, screen, seed, runs).percent);
  printRow(name, ...percents.map((percent) => `${percent.toFixed(1)} %`));
}
