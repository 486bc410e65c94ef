<?xml version="1.0" encoding="utf-8"?>
<!--
    Android 12 and later transfer app data to a new phone despite allowBackup="false". Keystore
    keys are not transferred, so the copied tokens could not be decrypted there.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
