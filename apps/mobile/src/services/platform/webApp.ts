import { create } from 'zustand'

export interface WebApp {
  /** Set once a newer release has been downloaded, which a reload starts. */
  reloadToUpdate?: () => void
  /** Set in a phone's browser: a way to add the app to the home screen, or the steps in words. */
  addToHomeScreen?: (() => void) | string
}

// A phone app holds its own code and its store updates it, so only the web twin has work to do.
export const useWebApp = create<WebApp>(() => ({}))
export function startWebApp(): void {}
