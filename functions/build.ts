import { buildBundle, PRODUCTION_BUNDLE } from './buildBundle';

buildBundle(PRODUCTION_BUNDLE).then(
  () => console.log(`Built the functions into ${PRODUCTION_BUNDLE.outDir}`),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
