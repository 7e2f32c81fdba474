import { Command } from 'commander';

export const doctorCommand = new Command('doctor')
  .description('check the settings, the database and each configured provider')
  .action(async () => {
    const { diagnose } = await import('./doctor/diagnose');
    const marks = { ok: '✓', off: '–', fault: '✗' };
    for await (const { name, state, detail } of diagnose(process.env)) {
      console.log(
        `${marks[state]} ${name.padEnd(10)} ${detail.replaceAll('\n', `\n${' '.repeat(11)}`)}`,
      );
      if (state === 'fault') process.exitCode = 1;
    }
  });
