// Usage: npm run --silent photo:identify -- [--encoder compact|full] fish|lure FILE...
// Prints one JSON line for each file. An unreadable file is reported on stderr, with exit code 1.
import { createRecognizer } from '../functions/src/recognition/createRecognizer';
import { parseModelArguments } from './parseModelArguments';
import { prepareUpload } from './photos/prepareUpload';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { encoderName, modelDirectory, positionals } = parseModelArguments();
  const [mode, ...files] = positionals;
  if ((mode !== 'fish' && mode !== 'lure') || files.length === 0) {
    throw new Error('Expected arguments: [--encoder compact|full] fish|lure FILE...');
  }
  const recognizer = createRecognizer(modelDirectory);
  for (const file of files) {
    try {
      const identification = await recognizer.identify(mode, await prepareUpload(file));
      const lengthCm =
        identification.mode === 'fish' ? (identification.length?.lengthCm ?? null) : null;
      console.log(JSON.stringify({ file, encoder: encoderName, ...identification, lengthCm }));
    } catch (error) {
      console.error(`${file}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
});
