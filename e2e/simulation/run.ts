import { fork } from 'node:child_process'
import { once } from 'node:events'
import { availableParallelism } from 'node:os'
import { parseArgs } from 'node:util'
import { realStage, standInStage } from './servers'
import { simulate } from './simulate'

/** A long simulation, on every core. The test runs a short one. */

const { values } = parseArgs({
  options: {
    runs: { type: 'string', default: '10000' },
    first: { type: 'string', default: '1' },
    workers: { type: 'string', default: String(availableParallelism()) },
    real: { type: 'boolean', default: false },
  },
})
const [runs, first, workers] = [values.runs, values.first, values.workers].map(given => {
  if (!/^[1-9]\d*$/.test(given)) throw new Error(`${given} is not a whole number above 0`)
  return Number(given)
}) as [number, number, number]

async function runHere() {
  const { failures } = await simulate(await (values.real ? realStage : standInStage)(), first, runs)
  if (failures[0]) console.error(failures[0].diary.join('\n'), '\n', failures[0].fault)
  for (const { seed, fault } of failures) console.error(`Seed ${seed}: ${fault.message}`)
  console.info(`Seeds ${first} to ${first + runs - 1}: ${failures.length} failed`)
  return !failures.length
}

async function runInWorkers() {
  const share = Math.ceil(runs / workers)
  const exits = []
  for (let done = 0; done < runs; done += share) {
    const seeds = [`--first=${first + done}`, `--runs=${Math.min(share, runs - done)}`]
    const worker = fork(import.meta.filename, [...process.argv.slice(2), ...seeds, '--workers=1'])
    exits.push(once(worker, 'exit'))
  }
  return (await Promise.all(exits)).every(([code]) => code === 0)
}

process.exitCode = (await (workers > 1 && runs > 1 ? runInWorkers() : runHere())) ? 0 : 1
