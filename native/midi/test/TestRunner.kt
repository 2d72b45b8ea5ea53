package app.chordlark.midi

/** `npm run check:native` runs these tests with kotlinc alone, so there is no test library. */
fun main() {
  testMidiMessageQueue()
  testMidiScheduler()
}

internal fun runTest(name: String, body: () -> Unit) {
  println("  $name")
  body()
}

internal fun <T> assertEquals(expected: T, actual: T) {
  check(expected == actual) { "Expected $expected but received $actual" }
}
