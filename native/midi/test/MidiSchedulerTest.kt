package app.chordlark.midi

import java.util.concurrent.LinkedBlockingQueue
import java.util.concurrent.TimeUnit

private const val EVENT_TIMEOUT_SECONDS = 30L
private const val HOUR_MS = 3_600_000.0

private class RecordingConnection : MidiConnection {
  private val events = LinkedBlockingQueue<String>()

  override fun sendBytes(bytes: ByteArray) {
    events.put(bytes.joinToString(" ") { "%02X".format(it) })
  }

  override fun close() = events.put("closed")

  fun waitForEvents(count: Int): List<String?> =
    List(count) { events.poll(EVENT_TIMEOUT_SECONDS, TimeUnit.SECONDS) }
}

private fun runSchedulerTest(name: String, body: (MidiScheduler, RecordingConnection) -> Unit) {
  val connection = RecordingConnection()
  val scheduler = MidiScheduler(connection)
  try {
    runTest(name) { body(scheduler, connection) }
  } finally {
    scheduler.close()
  }
}

internal fun testMidiScheduler() {
  runSchedulerTest("sends a note as three bytes") { scheduler, connection ->
    scheduler.scheduleMessage(C4_ON, getMonotonicTimeMs(), isLive = false)
    assertEquals(listOf("90 3C 64"), connection.waitForEvents(1))
  }

  runSchedulerTest("sends a clock pulse as one byte") { scheduler, connection ->
    scheduler.scheduleMessage(CLOCK, getMonotonicTimeMs(), isLive = false)
    assertEquals(listOf("F8"), connection.waitForEvents(1))
  }

  runSchedulerTest("does not send a message before its timestamp") { scheduler, connection ->
    val timestampMs = getMonotonicTimeMs() + 50
    scheduler.scheduleMessage(CLOCK, timestampMs, isLive = false)
    assertEquals(listOf("F8"), connection.waitForEvents(1))
    check(getMonotonicTimeMs() >= timestampMs) { "Sent before timestampMs $timestampMs" }
  }

  runSchedulerTest("reschedules the timer for an earlier message") { scheduler, connection ->
    scheduler.scheduleMessage(C4_ON, getMonotonicTimeMs() + HOUR_MS, isLive = false)
    scheduler.scheduleMessage(CLOCK, getMonotonicTimeMs() + 20, isLive = false)
    assertEquals(listOf("F8"), connection.waitForEvents(1))
  }

  runSchedulerTest("cancel sends the note-off of a sounding note") { scheduler, connection ->
    scheduler.scheduleMessage(C4_ON, getMonotonicTimeMs(), isLive = false)
    scheduler.cancelMessages(getMonotonicTimeMs())
    assertEquals(listOf("90 3C 64", "80 3C 00"), connection.waitForEvents(2))
  }

  runSchedulerTest("cancel leaves a live note sounding") { scheduler, connection ->
    scheduler.scheduleMessage(C4_ON, getMonotonicTimeMs(), isLive = true)
    scheduler.cancelMessages(getMonotonicTimeMs())
    scheduler.scheduleMessage(CLOCK, getMonotonicTimeMs(), isLive = false)
    assertEquals(listOf("90 3C 64", "F8"), connection.waitForEvents(2))
  }

  runSchedulerTest("cancel retains a live message that is not due") { scheduler, connection ->
    scheduler.scheduleMessage(C4_ON, getMonotonicTimeMs() + 50, isLive = true)
    scheduler.cancelMessages(getMonotonicTimeMs())
    assertEquals(listOf("90 3C 64"), connection.waitForEvents(1))
  }

  runSchedulerTest("close ends a live note") { scheduler, connection ->
    scheduler.scheduleMessage(C4_ON, getMonotonicTimeMs(), isLive = true)
    scheduler.close()
    assertEquals(listOf("90 3C 64", "80 3C 00"), connection.waitForEvents(2))
  }

  runSchedulerTest("close ends sounding notes before closing the port") { scheduler, connection ->
    scheduler.scheduleMessage(C4_ON, getMonotonicTimeMs(), isLive = false)
    scheduler.scheduleMessage(C4_OFF, getMonotonicTimeMs() + HOUR_MS, isLive = false)
    scheduler.close()
    assertEquals(listOf("90 3C 64", "80 3C 00", "closed"), connection.waitForEvents(3))
  }
}
