import { registerRootComponent } from 'expo'

import { App } from '@/app/App'

import { createDevServices } from './createDevServices'
import { hideInputOutline } from './hideInputOutline'
import { loadFonts } from './loadFonts'
import { suppressClickAfterDrag } from './suppressClickAfterDrag'

void loadFonts()
hideInputOutline()
suppressClickAfterDrag()

const services = createDevServices(new URLSearchParams(window.location.search))

registerRootComponent(() => <App services={services} />)
