import { registerRootComponent } from 'expo'

import { App } from '@/app/App'

import { createDevServices } from './createDevServices'

const services = createDevServices(new URLSearchParams(window.location.search))

registerRootComponent(() => <App services={services} />)
