import axios from 'axios'
import { SERVER_URL } from '@/constants/server'

export const http = axios.create({ baseURL: SERVER_URL })
