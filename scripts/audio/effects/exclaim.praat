# Lengthens a flat word and gives it the rising and falling pitch of an exclamation.
form Exclaim
  sentence Input_path
  sentence Output_path
endform

# Overlap-add resynthesis draws random numbers.
random_initializeWithSeedUnsafelyButPredictably (1)

word = Read from file: input_path$
durationSec = Get total duration

positions# = {0, 0.18, 0.45, 0.6, 0.8, 1}
pitchesHz# = {230, 290, 400, 360, 270, 220}
pitchTier = Create PitchTier: "pitch", 0, durationSec
for pointIndex to size (positions#)
  Add point: positions# [pointIndex] * durationSec, pitchesHz# [pointIndex]
endfor

durationTier = Create DurationTier: "duration", 0, durationSec
Add point: 0, 1.3
Add point: durationSec / 2, 2.1

selectObject: word
manipulation = To Manipulation: 0.01, 100, 400
selectObject: manipulation, pitchTier
Replace pitch tier
selectObject: manipulation, durationTier
Replace duration tier

selectObject: manipulation
Get resynthesis (overlap-add)
Scale peak: 0.7
Save as WAV file: output_path$
