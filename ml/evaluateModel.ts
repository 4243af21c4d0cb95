// Usage: npm run model:evaluate -- [--encoder compact|full] PHOTO_DIRECTORY
import { evaluateColor } from './color/evaluateColor';
import { evaluateFish } from './evaluation/evaluateFish';
import { evaluateLures } from './evaluation/evaluateLures';
import { measureCost } from './evaluation/measureCost';
import { printFigures } from './evaluation/report';
import { evaluateLength } from './length/evaluateLength';
import { parseModelArguments } from './parseModelArguments';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { encoderName, modelDirectory, positionals: photoDirectories } = parseModelArguments();
  printFigures('Warm identification', {
    [encoderName]: await measureCost(photoDirectories, modelDirectory),
  });

  const fish = await evaluateFish(photoDirectories, modelDirectory);
  printFigures('Fish by species', fish.byLabel);
  printFigures('Fish', fish.summary);
  printFigures('Length', await evaluateLength(photoDirectories, modelDirectory));

  const lures = await evaluateLures(photoDirectories, modelDirectory);
  printFigures('Lures by family', lures.byLabel);
  printFigures('Lures', lures.summary);
  printFigures('Colour pattern', await evaluateColor(photoDirectories, modelDirectory));
});
