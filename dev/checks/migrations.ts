// Fails if the models differ from the schema that the migrations build.
import {findPython} from '../python';
import {runCommand, runScript, SERVER_DIRECTORY} from '../script';
import {createThrowawayDatabase} from '../throwawayDatabase';

runScript(async () => {
  const python = findPython();
  const database = await createThrowawayDatabase(python);
  try {
    await runCommand(python, ['-m', 'alembic', 'check'], {
      cwd: SERVER_DIRECTORY,
      env: database.environment,
      stdio: 'inherit',
    });
  } finally {
    await database.drop();
  }
});
