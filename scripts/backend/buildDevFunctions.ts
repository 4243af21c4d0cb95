import { context, type BuildContext } from 'esbuild';

/** Builds the dev functions. The rules are copied too: the CLI reads none outside its directory. */
export async function buildDevFunctions(): Promise<BuildContext> {
  const buildContext = await context({
    entryPoints: { index: 'dev/functions/index.ts', firestore: 'firestore.rules' },
    outdir: 'dev/functions/lib',
    loader: { '.rules': 'copy' },
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
  });
  await buildContext.rebuild();
  return buildContext;
}
