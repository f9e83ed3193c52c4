package mail

import (
	"fmt"
	"time"
)

// Each body takes the code, then its lifetime in minutes.
var resetTemplates = map[string]Message{
	"en": {
		Subject: "Your Ankura password code",
		Body: "Your code is %s\n\nType it in the Ankura app within %d minutes to choose a new password.\n" +
			"If you did not ask for it, ignore this mail.\n",
	},
	"si": {
		Subject: "ඔබේ Ankura මුරපද කේතය",
		Body: "ඔබේ කේතය %s\n\nනව මුරපදයක් තේරීමට මිනිත්තු %d ක් ඇතුළත එය Ankura යෙදුමේ ඇතුළත් කරන්න.\n" +
			"ඔබ එය ඉල්ලුවේ නැත්නම් මෙම පණිවිඩය නොසලකා හරින්න.\n",
	},
	"ta": {
		Subject: "உங்கள் Ankura கடவுச்சொல் குறியீடு",
		Body: "உங்கள் குறியீடு %s\n\nபுதிய கடவுச்சொல்லை அமைக்க %d நிமிடங்களுக்குள் அதை Ankura செயலியில் உள்ளிடுங்கள்.\n" +
			"நீங்கள் கோரவில்லை என்றால் இந்த மின்னஞ்சலைப் புறக்கணியுங்கள்.\n",
	},
}

// ComposeResetMessage returns the mail that carries a reset code. An unknown language gives English.
func ComposeResetMessage(to, language, code string, ttl time.Duration) Message {
	template, exists := resetTemplates[language]
	if !exists {
		template = resetTemplates["en"]
	}
	return Message{To: to, Subject: template.Subject, Body: fmt.Sprintf(template.Body, code, int(ttl.Minutes()))}
}
