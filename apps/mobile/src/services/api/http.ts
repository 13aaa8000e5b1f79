import axios from 'axios'
import { SERVER_URL } from '@/constants/server'

const TIMEOUT_MS = 30_000

export const http = axios.create({ baseURL: SERVER_URL, timeout: TIMEOUT_MS })
