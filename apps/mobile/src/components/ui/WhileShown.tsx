import type { PropsWithChildren, ReactNode } from 'react'

/** On a phone a screen that lies beneath another keeps its size, so its children can stay. */
export const WhileShown = ({ children }: PropsWithChildren): ReactNode => children
