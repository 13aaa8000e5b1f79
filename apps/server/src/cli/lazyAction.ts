import type { Host } from './host'
import type { Admin } from './session'

/** Makes a command's action from a function that is loaded, and given the database, on use. */
export const lazyActions =
  <Actions>(host: Host, load: () => Promise<Actions>) =>
  <Args extends unknown[]>(
    pick: (actions: Actions) => (admin: Admin, ...args: Args) => Promise<void>,
  ) =>
  async (...args: Args): Promise<void> => {
    const [{ asAdmin }, actions] = await Promise.all([import('./session'), load()])
    await asAdmin(host, admin => pick(actions)(admin, ...args))
  }
