import { countOf } from '@mcr/domain'
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm'
import { print } from '../cli/terminal'
import type { Db } from '../db/connection'
import { facilities, links } from '../db/schema'
import { OperatorError } from '../OperatorError'
import { findAccount, findDistrict, finderOf, findProvince } from './lookups'
import { auditedChange, type Admin } from './session'

interface Area {
  district?: string
  province?: string
  all?: boolean
}

/** A condition on `facilities` that at least one of them meets. */
async function chosenFacilities(db: Db, typed: string[], area: Area): Promise<SQL> {
  const findFacility = await finderOf(db, 'facility')
  const ids = typed.map(key => findFacility(key).id)
  const chosen = or(
    ids.length ? inArray(facilities.id, ids) : undefined,
    area.district ? eq(facilities.district, findDistrict(area.district).name) : undefined,
    area.province ? eq(facilities.province, findProvince(area.province)) : undefined,
    area.all ? sql`true` : undefined,
  )
  if (!chosen) throw new OperatorError('Name a facility, or give --district, --province or --all')
  if (!(await db.$count(facilities, chosen)))
    throw new OperatorError('There is no facility in that area. See `mcr facilities import --help`')
  return chosen
}

export async function linkUser(
  { db, stdout }: Admin,
  typed: string,
  named: string[],
  area: Area,
): Promise<void> {
  const { id, username } = await findAccount(db, typed)
  const chosen = await chosenFacilities(db, named, area)
  const { rows } = await auditedChange(db, 'user.linked', { username, named, ...area }, async tx =>
    tx.execute(sql`
      insert into ${links} (user_id, facility_id)
      select ${id}::uuid, id from ${facilities} where ${chosen}
      on conflict do nothing returning facility_id`),
  )
  print(stdout, `Added ${countOf(rows.length, 'link')} for ${username}.`)
}

export async function unlinkUser(
  { db, stdout }: Admin,
  typed: string,
  named: string[],
  area: Area,
): Promise<void> {
  const { id, username, activeFacilityId } = await findAccount(db, typed)
  const chosen = await chosenFacilities(db, named, area)
  const chosenIds = db.select({ id: facilities.id }).from(facilities).where(chosen)
  const removed = await auditedChange(db, 'user.unlinked', { username, named, ...area }, async tx =>
    tx
      .delete(links)
      .where(and(eq(links.userId, id), inArray(links.facilityId, chosenIds)))
      .returning(),
  )
  print(stdout, `Removed ${countOf(removed.length, 'link')} for ${username}.`)
  if (removed.some(link => link.facilityId === activeFacilityId))
    print(
      stdout,
      `${username} can no longer report at their home facility.`,
      `To give them another: mcr users set ${username} --facility CODE`,
    )
}
