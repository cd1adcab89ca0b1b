import { useNavigation } from '@react-navigation/native'
import Droplet from 'lucide-react-native/icons/droplet'
import type { ReactNode } from 'react'

import { AlertRow } from './ui/AlertRow'

interface MissingDensityRowProps {
  productId: string
  /** What the screen cannot show without the density. */
  message: string
}

/** Opens the form of a liquid product that has no density. */
export function MissingDensityRow({ productId, message }: MissingDensityRowProps): ReactNode {
  const navigation = useNavigation()
  return (
    <AlertRow
      tone="warning"
      icon={Droplet}
      title="Add the density"
      message={message}
      onPress={() => navigation.navigate('ProductForm', { productId })}
    />
  )
}
