import { useEffect, useRef, useState } from 'react'
import { ScrollView, TextInput } from 'react-native'

import { useKeyboardHeight } from '@/hooks/use-keyboard-height'

import type { ReactNode } from 'react'
import type { ScrollViewProps } from 'react-native'

// Covers the padding of the input's card and one line of a `FieldError`.
const INPUT_BOTTOM_MARGIN = 48

function scrollToFocusedInput(scrollView: ScrollView, viewportHeight: number): void {
  const scrollNode = scrollView.getNativeScrollRef()
  if (scrollNode) {
    // `measureLayout` skips its callback for an input outside `scrollNode`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(scrollNode, (_left, top, _width, height) => {
      scrollView.scrollTo({ y: Math.min(Math.max(top + height + INPUT_BOTTOM_MARGIN - viewportHeight, 0), top) })
    })
  }
}

/** Keeps the focused input in view when the keyboard shrinks the viewport, and lets taps through while it is open. */
export function FormScrollView(props: Omit<ScrollViewProps, 'onLayout'>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null)
  const isKeyboardOpen = useKeyboardHeight() > 0
  const [viewportHeight, setViewportHeight] = useState(0)

  useEffect(() => {
    if (isKeyboardOpen && scrollViewRef.current) {
      scrollToFocusedInput(scrollViewRef.current, viewportHeight)
    }
  }, [isKeyboardOpen, viewportHeight])

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
    />
  )
}
