#!/usr/bin/env node
import { program } from 'commander';
import { importDefaults } from './modules.js';
import { StartError } from './startError.js';
import { version } from './version.js';

program.name('pelota').description('The server of a regional pelota federation').version(version);

const commands = await importDefaults(new URL('commands/', import.meta.url), /^\w+\.js$/);
for (const { usage, description, run } of commands)
  program.command(usage).description(description).action(run);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartError ? `pelota: ${error.message}` : error);
  process.exit(1);
}
