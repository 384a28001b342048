<resources>
    <color name="splashscreen_background">#AEE1FF</color>
    <color name="accent">#C22560</color>
</resources>
