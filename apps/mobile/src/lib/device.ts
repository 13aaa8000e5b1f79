import type { Device } from '@mcr/offline'

export declare const device: Device
