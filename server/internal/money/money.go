// Package money handles amounts that are stored in the minor unit of an ISO 4217 currency.
package money

// CountFractionDigits returns the number of decimal places that the minor unit of currency stands for.
func CountFractionDigits(currency string) int {
	switch currency {
	case "BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW", "PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF":
		return 0
	case "BHD", "IQD", "JOD", "KWD", "LYD", "OMR", "TND":
		return 3
	default:
		return 2
	}
}

// ConvertMinorUnits returns the amount of newCurrency that has the same decimal value as amount of oldCurrency:
// 1200.00 USD gives 1200 JPY. isExact is false if newCurrency has too few decimal places for that value.
func ConvertMinorUnits(amount int, oldCurrency, newCurrency string) (converted int, isExact bool) {
	scaled, divisor := amount*countMinorUnits(newCurrency), countMinorUnits(oldCurrency)
	return scaled / divisor, scaled%divisor == 0
}

func countMinorUnits(currency string) int {
	count := 1
	for range CountFractionDigits(currency) {
		count *= 10
	}
	return count
}
