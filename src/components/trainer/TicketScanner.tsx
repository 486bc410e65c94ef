import { useIsFocused, useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { LocalClass } from '../../global/roster'
import { RESULT_STYLES } from '../../global/scanResults'
import { colors, radius, spacing } from '../../global/theme'
import useCameraAccess from '../../hooks/trainer/useCameraAccess'
import useTicketScanner from '../../hooks/trainer/useTicketScanner'
import useIsForeground from '../../hooks/useIsForeground'
import useKeepAwake from '../../hooks/useKeepAwake'
import { useServices } from '../../services'
import Screen from '../Screen'
import CameraProblemState from './CameraProblemState'
import RejectionAlert from './RejectionAlert'
import ScannerBar from './ScannerBar'
import SyncBanner from './SyncBanner'
import VerdictPanel from './VerdictPanel'

type Props = { rosterClass: LocalClass }

export default function TicketScanner({ rosterClass }: Props): ReactElement {
  const { camera } = useServices()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()
  const { access, reportFailure, retry } = useCameraAccess()
  const { handleCode, scan } = useTicketScanner(rosterClass)
  const [isTorchOn, setIsTorchOn] = useState(false)
  useKeepAwake()

  if (access.status !== 'ready' && access.status !== 'checking') {
    return (
      <Screen header={<ScannerBar rosterClass={rosterClass} />} scroll>
        <CameraProblemState
          onRetry={retry}
          onUseRoster={navigation.goBack}
          problem={access.status}
        />
      </Screen>
    )
  }

  const verdict = scan?.verdict
  const frameColor = colors[verdict ? RESULT_STYLES[verdict.result].background : 'onPrimary']
  const torch = { isOn: isTorchOn, onToggle: () => setIsTorchOn(!isTorchOn) }
  const isReady = access.status === 'ready'
  return (
    <View style={styles.screen}>
      {isReady && (
        <camera.Scanner
          isActive={isFocused && isForeground}
          onCode={handleCode}
          onError={reportFailure}
          style={StyleSheet.absoluteFill}
          torch={isTorchOn}
        />
      )}
      <ScannerBar
        rosterClass={rosterClass}
        torch={isReady && access.hasTorch ? torch : undefined}
      />
      <RejectionAlert />
      <SyncBanner />
      <View style={styles.viewfinder}>
        <View style={[styles.frame, { borderColor: frameColor }]} />
      </View>
      <VerdictPanel isWaiting={scan !== undefined && !verdict} verdict={verdict} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radius.sheet, borderWidth: 4, flex: 1, maxHeight: 260 },
  screen: { backgroundColor: colors.onPrimaryFill, flex: 1 },
  viewfinder: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: spacing.gutter },
})
