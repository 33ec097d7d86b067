// Modules on leading a group and working with others.

export const institutionModules = {
  leadership: {
    gaps: ["leadership", "confidence"],
    duration_minutes: 120,
    title: "Leading, and taking turns to lead",
    objectives: `Name the duties of the president, secretary and treasurer.
Fix when and how the posts will change hands.`,
    notes: `Ask what would stop if the president went away for three months.
List every job in the group and put a stone by whoever does it now. See where the stones pile up.
Give each office bearer an understudy, who goes with her to the bank and the VO.
Let quiet members chair a five-minute discussion, and tell each one thing that she did well.
Set the date of the next election, and list what is handed over: books, cash, keys and bank signatures.`,
    title_hi: "नेतृत्व और बारी-बारी से ज़िम्मेदारी",
    objectives_hi: `अध्यक्ष, सचिव और कोषाध्यक्ष के काम बताना।
पद कब और कैसे बदलेंगे, यह तय करना।`,
    notes_hi: `पूछें कि अध्यक्ष तीन महीने बाहर चली जाए तो क्या-क्या रुक जाएगा।
समूह के सारे काम गिनें और जो उसे करती है उसके पास एक पत्थर रखें। देखें ढेर कहाँ लगा।
हर पदाधिकारी के साथ एक सहायक रखें जो उसके साथ बैंक और ग्राम संगठन जाए।
चुप रहने वाली सदस्यों से पाँच मिनट चर्चा चलवाएँ और हर एक की एक अच्छी बात बताएँ।
अगले चुनाव की तारीख तय करें और सौंपने की सूची बनाएँ: बही, नकद, चाबी और बैंक के हस्ताक्षर।`,
  },
  conflict: {
    gaps: ["leadership", "collective"],
    duration_minutes: 90,
    title: "Settling disagreements",
    objectives: `Hear both sides before deciding.
Know when to ask the VO for help.`,
    notes: `Act out an invented quarrel over who gets a loan. Stop at its height and ask what each woman needs.
Pass a talking stick: only its holder speaks, and the next speaker first repeats what she heard.
Check the facts in the books before discussing opinions.
Collect three ways out, and choose one that both can accept.
Agree that a dispute still open after two meetings goes to the VO.`,
    title_hi: "मतभेद सुलझाना",
    objectives_hi: `निर्णय से पहले दोनों पक्षों को सुनना।
जानना कि ग्राम संगठन से मदद कब लेनी है।`,
    notes_hi: `ऋण किसे मिले, इस पर काल्पनिक झगड़े का नाटक करें। बीच में रोककर पूछें कि दोनों को क्या चाहिए।
एक छड़ी घुमाएँ: जिसके हाथ में हो वही बोले, और अगली वक्ता पहले सुनी हुई बात दोहराए।
राय पर चर्चा से पहले बही में तथ्य देखें।
तीन हल जुटाएँ और वह चुनें जो दोनों को मंज़ूर हो।
तय करें कि दो बैठकों में न सुलझा विवाद ग्राम संगठन में जाएगा।`,
  },
  federation: {
    gaps: ["federation"],
    duration_minutes: 90,
    title: "Working with the VO and the bank",
    objectives: `Explain what the group gives to its VO and gets from it.
List what to have ready before asking for a loan.`,
    notes: `Draw three circles for the SHG, the VO and the CLF. Show money and news moving both ways.
Ask the representative what the last VO meeting decided. See how many members had heard.
Keep five minutes of each meeting for her report, and give her one request to carry back.
Gather what a lender asks to see: minutes, cash book, repayment record, passbook and a resolution to borrow.
Act out the visit to the bank, with one member as the manager.`,
    title_hi: "ग्राम संगठन और बैंक से जुड़ाव",
    objectives_hi: `बताना कि समूह ग्राम संगठन को क्या देता है और उससे क्या पाता है।
ऋण माँगने से पहले की तैयारी की सूची बनाना।`,
    notes_hi: `समूह, ग्राम संगठन और संकुल संघ के तीन घेरे बनाएँ। दिखाएँ कि पैसा और सूचना दोनों ओर जाते हैं।
प्रतिनिधि से पूछें कि ग्राम संगठन की पिछली बैठक में क्या तय हुआ। देखें कितनी सदस्यों को पता था।
हर बैठक में पाँच मिनट उसकी रिपोर्ट के लिए रखें और उसे एक माँग ले जाने को दें।
ऋणदाता के लिए कागज़ जुटाएँ: कार्यवाही, रोकड़ बही, वापसी का ब्योरा, पासबुक और ऋण का प्रस्ताव।
बैंक जाने का अभ्यास करें, जिसमें एक सदस्य प्रबंधक बने।`,
  },
  entitlements: {
    gaps: ["social_action", "collective", "confidence"],
    duration_minutes: 120,
    title: "Entitlements and the gram sabha",
    objectives: `Find which households miss a benefit that is meant for them.
Take one demand to the gram sabha together.`,
    notes: `Before the session, ask the panchayat which schemes are open and what papers each needs.
Go household by household: ration card, job card, pension, school places.
Choose one gap that many share, and write a short application together.
Rehearse saying it in three sentences, with the others standing beside the speaker.
Decide who goes and when. Ask for a dated receipt, and follow it up at each meeting.`,
    title_hi: "हक़ और ग्राम सभा",
    objectives_hi: `पता करना कि किन परिवारों को उनका लाभ नहीं मिल रहा।
मिलकर एक माँग ग्राम सभा में ले जाना।`,
    notes_hi: `सत्र से पहले पंचायत से पूछें कि कौन-सी योजनाएँ चालू हैं और किन कागज़ों की ज़रूरत है।
हर परिवार की जाँच करें: राशन कार्ड, जॉब कार्ड, पेंशन, स्कूल में दाखिला।
कई परिवारों की एक साझा कमी चुनें और मिलकर छोटा आवेदन लिखें।
उसे तीन वाक्यों में कहने का अभ्यास करें; बाकी सदस्य वक्ता के साथ खड़ी हों।
तय करें कि कौन कब जाएगी। तारीख वाली पावती लें और हर बैठक में प्रगति पूछें।`,
  },
};
