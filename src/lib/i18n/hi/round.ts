export const round = {
  round: {
    menu: 'मेन्यू',
    todaysCollections: 'आज की वसूली',
    searchHint: 'बॉक्स, नाम या फ़ोन',
    toCollect: 'वसूलना है',
    collect: 'वसूलें',
    collectFrom: 'वसूलें {{amount}}, {{name}} से',
    empty: 'अभी आपके पास कोई ग्राहक नहीं है। एडमिन से इलाके देने को कहें।',
    allPaid: 'यहाँ कुछ वसूलना बाकी नहीं है। सबको देखने के लिए "सभी" चुनें।',
  },
};
