package app.chordlark.midi

internal const val C4_ON = 0x903C64
internal const val C4_OFF = 0x803C00
internal const val E4_ON = 0x904064
internal const val E4_OFF = 0x804000
internal const val CHANNEL_2_C4_ON = 0x913C64
internal const val CHANNEL_2_C4_OFF = 0x813C00
internal const val CLOCK = 0xF80000
