import type { Command } from 'commander'

/** An `import` command with the argument and the options that every import has. */
export const importCommand = (group: Command, description: string, columnsHelp: string): Command =>
  group
    .command('import')
    .description(description)
    .argument('<file>', 'a CSV or .xlsx file')
    .option('--dry-run', 'say what would happen, and change nothing')
    .option('--strict', 'change nothing, and exit with 1, if any row is refused')
    .option('--sheet <name>', 'the worksheet to read, when several hold such a list')
    .option(
      '--column <ours=yours>',
      'read a column from another heading, such as "Facility name=Site"; may be repeated',
      (mapping: string, earlier: string[] = []) => [...earlier, mapping],
    )
    .addHelpText('after', `\n${columnsHelp}`)
