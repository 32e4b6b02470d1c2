#include <cmath>
#include <cstdio>
#include <cstring>
#include <iostream>

int main() {
    double ten = 10;
    printf("%.17g %.17g %.17g %.17g\n", sin(ten), exp(ten), pow(1.1, ten), cbrt(ten));
    printf("%.12g %.12g %.12g %.12g %.12g %.12g\n", tgamma(6), tgamma(0.5), tgamma(-1.5), lgamma(100.5), erf(0.7), erfc(3));
    int exponent;
    double fraction = frexp(80.0, &exponent);
    printf("%g %d %.17g %a %g\n", fraction, exponent, std::nextafter(1.0, 2.0), 0.1, fma(0.1, 10, -1));
    double negative = -2.5;
    std::cout << abs(negative) << ' ' << std::abs(negative) << ' ' << std::hexfloat << negative << '\n';
    char word[] = "apple";
    printf("%d %d\n", strcmp("apple", "pear"), strcmp(word, "pear"));
}
