import type { LucideIcon } from 'lucide-react-native'
import ChevronsDown from 'lucide-react-native/icons/chevrons-down'
import Package from 'lucide-react-native/icons/package'
import Scissors from 'lucide-react-native/icons/scissors'
import SprayCan from 'lucide-react-native/icons/spray-can'
import Sprout from 'lucide-react-native/icons/sprout'

import type { ProductKind } from '@/domain/records'

/** Each category is also the name of its tone. */
export type Category = ProductKind | 'mow'

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  fertilizer: Sprout,
  herbicide: SprayCan,
  pgr: ChevronsDown,
  other: Package,
  mow: Scissors,
}
