import { registerRootComponent } from 'expo'

import { App } from '@/app/App'

import { createDevServices } from './createDevServices'
import { suppressClickAfterDrag } from './suppressClickAfterDrag'

suppressClickAfterDrag()

const services = createDevServices(new URLSearchParams(window.location.search))

registerRootComponent(() => <App services={services} />)
