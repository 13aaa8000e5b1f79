import type { Command } from 'commander'
import type { Host } from '../host'
import { lazyActions } from '../lazyAction'
import { importCommand } from './importCommand'

const FACILITY_HELP = `Columns: name, district.
Optional: code, province, sub-district, type, registration number, contact number, notify phone.
"no" under active, or "Closed" under status, closes a facility; "yes" or "Open" reopens it.
A facility is known by its code, or else by its name and district. None is ever removed.`

const CONDITION_HELP = `Columns: name, category (1 to 4).
Optional: code, requires specimen, active, ICD-10, synonyms, symptoms (both parted by |).
A condition is known by its code, or else by its name. \`mcr conditions list\` writes this format.`

export function addReferenceCommands(program: Command, host: Host): void {
  const lists = lazyActions(host, () => import('../actions/referenceLists'))
  const formActions = lazyActions(host, () => import('../actions/forms'))

  const facilities = program.command('facilities').description('the health facilities')
  importCommand(facilities, 'add and update facilities from a list', FACILITY_HELP).action(
    lists(m => m.importFacilityList),
  )
  facilities
    .command('list')
    .description('write the facilities, with their codes, as CSV')
    .action(lists(m => m.listFacilities))

  const conditions = program.command('conditions').description('the notifiable conditions')
  importCommand(conditions, 'add and update conditions from a list', CONDITION_HELP)
    .option('--replace', 'also retire every condition that the file lacks; implies --strict')
    .action(lists(m => m.importConditionList))
  conditions
    .command('list')
    .description('write the conditions as CSV')
    .action(lists(m => m.listConditions))

  const forms = program.command('forms').description('the PDF forms that the app shows')
  forms
    .command('add')
    .description('add a form, or replace the one with the same title')
    .argument('<file>', 'a PDF')
    .option('--title <title>', "the title (default: the file's name)")
    .option('--category <name>', 'the heading it is listed under (default: General)')
    .option('--version <version>', 'its version (default: the next number)')
    .action(formActions(m => m.addForm))
  forms
    .command('list')
    .description('list forms')
    .action(formActions(m => m.printForms))
  forms
    .command('remove')
    .description('remove a form')
    .argument('<title>')
    .action(formActions(m => m.removeForm))
}
