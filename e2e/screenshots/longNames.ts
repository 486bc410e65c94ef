/** As long as a person's name can be: 60 characters. */
export const LONG_NAME = 'Anak Agung Ayu Mirah Kusumawardhani Pemecutan Wirakusuma Ari'
export const LONG_GUEST_NAME = 'Putu Gede Bagus Satria Wibawa Pemecutan'
export const LONG_CLASS_TITLE = 'Peregangan Pemulihan untuk Punggung Bawah, Pinggul, dan Bahu'
export const LONG_PACKAGE_NAME = 'Paket Keseimbangan Keluarga Akhir Pekan'
export const LONG_SERVICE_NAME = 'Matras yoga premium dan handuk'
export const LONG_STUDIO_NAME = 'Pantai Indah Kapuk'
