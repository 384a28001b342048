import {countBy} from 'es-toolkit/array';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../output/endurance');

/** Writes the counts of what a session did to output/endurance/<name>.json. */
export function writeCoverageReport(name, {inputLog, finishedGameIds}) {
  const report = {
    inputCount: inputLog.length,
    inputCountByScreen: countBy(inputLog, input => input.screenName),
    inputCountByVerb: countBy(
      inputLog,
      input => input.description.split(' ')[0],
    ),
    finishedRoundCountByGame: countBy(finishedGameIds, gameId => gameId),
  };
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.json`),
    JSON.stringify(report, null, 2),
  );
}
