package app.chordlark.midi

private fun createQueue(vararg messages: Pair<Int, Double>) = MidiMessageQueue().apply {
  for ((message, timestampMs) in messages) addMessage(message, timestampMs)
}

internal fun testMidiMessageQueue() {
  runTest("orders messages by timestamp") {
    val queue = createQueue(E4_ON to 20.0, C4_ON to 10.0)
    assertEquals(listOf(C4_ON, E4_ON), queue.takeDueMessages(20.0))
  }

  runTest("keeps insertion order for equal timestamps") {
    val queue = createQueue(E4_ON to 10.0, C4_OFF to 10.0, CLOCK to 10.0)
    assertEquals(listOf(E4_ON, C4_OFF, CLOCK), queue.takeDueMessages(10.0))
  }

  runTest("retains a message that is not due") {
    val queue = createQueue(C4_ON to 10.0, C4_OFF to 20.0)
    assertEquals(listOf(C4_ON), queue.takeDueMessages(19.9))
    assertEquals(20.0, queue.nextTimestampMs)
  }

  runTest("cancel drops the messages at and after fromMs") {
    val queue = createQueue(CLOCK to 10.0, CLOCK to 20.0, C4_ON to 30.0)
    queue.cancelMessages(20.0)
    assertEquals(listOf(CLOCK), queue.takeDueMessages(100.0))
  }

  runTest("cancel ends a sounding note on its own channel") {
    val queue = createQueue(CHANNEL_2_C4_ON to 0.0, C4_OFF to 5.0, CHANNEL_2_C4_OFF to 100.0)
    queue.takeDueMessages(10.0)
    queue.cancelMessages(10.0)
    assertEquals(listOf(CHANNEL_2_C4_OFF), queue.takeDueMessages(10.0))
  }

  runTest("cancel at a future time sustains a note until then") {
    val queue = createQueue(C4_ON to 0.0, C4_OFF to 100.0)
    queue.takeDueMessages(0.0)
    queue.cancelMessages(50.0)
    assertEquals(50.0, queue.nextTimestampMs)
  }

  runTest("cancel at a future time ends only the notes sounding then") {
    val queue = createQueue(C4_ON to 10.0, C4_OFF to 20.0, E4_ON to 30.0, E4_OFF to 100.0)
    queue.cancelMessages(50.0)
    assertEquals(listOf(C4_ON, C4_OFF, E4_ON, E4_OFF), queue.takeDueMessages(50.0))
  }

  runTest("cancel ends a note before a replacement with the same timestamp") {
    val queue = createQueue(C4_ON to 0.0)
    queue.cancelMessages(50.0)
    queue.addMessage(C4_ON, 50.0)
    assertEquals(listOf(C4_ON, C4_OFF, C4_ON), queue.takeDueMessages(50.0))
  }

  runTest("cancel at an earlier time replaces a pending cancel") {
    val queue = createQueue(C4_ON to 0.0)
    queue.cancelMessages(50.0)
    queue.cancelMessages(20.0)
    assertEquals(listOf(C4_ON, C4_OFF), queue.takeDueMessages(20.0))
    assertEquals(null, queue.nextTimestampMs)
  }
}
