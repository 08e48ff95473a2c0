import { dropDatabase } from '../../dev/backend/database';
import { TEST_DATABASE_URL } from './servers';

dropDatabase(TEST_DATABASE_URL).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
