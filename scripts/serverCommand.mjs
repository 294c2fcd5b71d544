import { execFileSync } from 'node:child_process'

/** Runs a subcommand of the server's command-line interface and returns its standard output. */
export function runServerCommand(subcommand) {
  return execFileSync('.venv/bin/python', ['-m', 'panetto_server.cli', subcommand], { cwd: 'server', encoding: 'utf8' })
}
